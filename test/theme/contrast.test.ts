import { inkColors, paper } from '@/theme/paper';
import { darkColors, lightColors } from '@/theme/tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = Number.parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries({ lightColors, darkColors }))('%s', (_, colors) => {
  test.each(['background', 'surface', 'desk', 'tint'])('text and outlines show on %s', (ground) => {
    for (const tone of ['text', 'muted', 'accent', 'danger']) {
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(['accent', 'danger'])('labels show on %s buttons', (fill) => {
    expect(contrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ...Object.values(inkColors).map((ink) => [ink, paper.sheet]),
  [paper.accent, paper.tint],
  [paper.text, paper.warning],
])('%s shows on %s', (ink, ground) => {
  expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
});
