import { ALPHABET, BLANK, CLASS_OF } from '@/lib/recognition/alphabet';
import { drawWindow } from '@/lib/recognition/features';
import { type PlacedLine, placeLine } from '@/lib/recognition/featuresPlacement';
import {
  COLUMNS_PER_STEP,
  PLANES,
  ROWS,
  VALUES_PER_STEP,
  WINDOW_STEPS,
} from '@/lib/recognition/featuresShape';
import { tracesOf, type Writing } from './ink';
import { between, factor, integer, noise } from './random';

/** All that the trainer needs to know of the app's constants and of the bytes that it is fed. */
export const SHAPE = {
  rows: ROWS,
  planes: PLANES,
  columns_per_step: COLUMNS_PER_STEP,
  window_steps: WINDOW_STEPS,
  classes: ALPHABET.length,
  strip_steps: 80,
  label_length: 32,
  /** A picture's values, of which the network heeds 0 to 6, travel as bytes. */
  levels_per_unit: 255 / 6,
};

/** Lines wait in a short queue, so that there is usually one to fit the room left in a strip. */
const QUEUE_LENGTH = 40;
/** Fewer steps than this to a character means that the label is wrong. */
const MIN_STEPS_PER_CHARACTER = 1.4;

/** Other writing on the same line would shift and rescale this much of it. */
function jostle(line: PlacedLine): PlacedLine {
  const { column, row } = line;
  const scale = factor(0.07);
  const offset = (row.offset - ROWS / 2) * scale + ROWS / 2 + noise(0.6);
  return {
    ...line,
    column: { ...column, offset: column.offset + between(-0.5, 0.5) * COLUMNS_PER_STEP },
    row: { perX: row.perX * scale, perY: row.perY * scale, offset },
  };
}

/** Packs lines side by side into strips of one width. Each is its picture's bytes, then its label's. */
export function* packStrips(sample: () => Writing): Generator<Uint8Array, never> {
  const queue: { text: string; line: PlacedLine }[] = [];
  const picture = new Float32Array(SHAPE.strip_steps * VALUES_PER_STEP);

  function takeWithin(steps: number, characters: number) {
    while (queue.length < QUEUE_LENGTH) {
      const { text, ink } = sample();
      const line = jostle(placeLine(tracesOf(ink)));
      const canFit = line.steps <= SHAPE.strip_steps && text.length <= SHAPE.label_length;
      if (canFit && line.steps >= text.length * MIN_STEPS_PER_CHARACTER) queue.push({ text, line });
    }
    const at = queue.findIndex(
      ({ text, line }) => line.steps <= steps && text.length <= characters
    );
    return at < 0 ? undefined : queue.splice(at, 1)[0];
  }

  function drawStrip() {
    picture.fill(0);
    let label = '';
    let step = 0;
    for (;;) {
      const next = takeWithin(SHAPE.strip_steps - step, SHAPE.label_length - label.length);
      if (!next) return label.trimEnd();
      drawWindow(next.line, -step, picture);
      label += `${next.text} `;
      step += next.line.steps + integer(0, 5);
    }
  }

  for (;;) yield encode(picture, drawStrip());
}

function encode(picture: Float32Array, label: string) {
  const bytes = new Uint8ClampedArray(picture.length + SHAPE.label_length);
  for (let i = 0; i < picture.length; i++) {
    if (picture[i] > 0) bytes[i] = picture[i] * SHAPE.levels_per_unit;
  }
  bytes.set(
    [...label].map((character) => CLASS_OF.get(character) ?? BLANK),
    picture.length
  );
  return new Uint8Array(bytes.buffer);
}
