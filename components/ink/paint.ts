import { type SkCanvas, type SkImage, Skia } from '@shopify/react-native-skia';
import type { Box, Ruling } from '@/contract/bodies';
import { splitLayers, strokesIn } from '@/lib/ink/layers';
import { OUTLINE_SCALE, outlineOf } from '@/lib/ink/outline';
import { PAGE_WIDTH, RULE_THICKNESS, ruleHeights } from '@/lib/ink/page';
import { HIGHLIGHTER_OPACITY, type Stroke } from '@/lib/ink/stroke';
import { paper } from '@/theme/paper';

const outlines = new WeakMap<Stroke, string>();

/** Working out outlines is the slow part of painting, so paced work can call this beforehand. */
export function cachedOutline(stroke: Stroke): string {
  const outline = outlines.get(stroke) ?? outlineOf(stroke.points, stroke);
  outlines.set(stroke, outline);
  return outline;
}

/** Paints in page units. Skia's objects are freed by hand, since a browser never collects them. */
export function paintStrokes(canvas: SkCanvas, strokes: readonly Stroke[]) {
  const { highlights, ink } = splitLayers(strokes);
  const paint = Skia.Paint();
  const fill = (stroke: Stroke, opacity: number) => {
    const path = Skia.Path.MakeFromSVGString(cachedOutline(stroke));
    if (!path) return;
    paint.setColor(Skia.Color(stroke.color));
    if (opacity < 1) paint.setAlphaf(opacity);
    canvas.drawPath(path, paint);
    path.dispose();
  };

  canvas.save();
  canvas.scale(1 / OUTLINE_SCALE, 1 / OUTLINE_SCALE);
  if (highlights.length > 0) {
    paint.setAlphaf(HIGHLIGHTER_OPACITY);
    canvas.saveLayer(paint);
    for (const stroke of highlights) fill(stroke, 1);
    canvas.restore();
  }
  for (const stroke of ink) fill(stroke, stroke.opacity);
  canvas.restore();
  paint.dispose();
}

export interface PageContent {
  ruling: Ruling;
  strokes: readonly Stroke[];
}

function renderArea(
  area: Box,
  scale: number,
  under: SkImage | null,
  draw: (canvas: SkCanvas) => void
): SkImage {
  const surface = Skia.Surface.Make(Math.round(area.w * scale), Math.round(area.h * scale));
  if (!surface) throw new Error('Out of memory for a page image');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(paper.sheet));
  if (under) canvas.drawImage(under, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-area.x, -area.y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** An image of `area` of a page, at `scale` pixels to the unit. The caller disposes of it. */
export function renderPage({ ruling, strokes }: PageContent, area: Box, scale: number): SkImage {
  return renderArea(area, scale, null, (canvas) => {
    const rule = Skia.Paint();
    rule.setColor(Skia.Color(paper.ruling));
    for (const height of ruleHeights(ruling)) {
      // On whole pixels, so that every rule has the same weight.
      const y = Math.round(height * scale) / scale;
      canvas.drawRect({ x: 0, y, width: PAGE_WIDTH, height: RULE_THICKNESS }, rule);
    }
    rule.dispose();
    paintStrokes(canvas, strokesIn(strokes, area));
  });
}

/** A copy of an image from `renderPage`, with more strokes on top. */
export function renderOver(
  image: SkImage,
  strokes: readonly Stroke[],
  area: Box,
  scale: number
): SkImage {
  return renderArea(area, scale, image, (canvas) => paintStrokes(canvas, strokes));
}
