import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Writing } from '../ink';
import { fractionOf } from '../random';

/** The network never sees the held-out writers, so their ink can calibrate and score it. */
export type Split = 'training' | 'heldOut';

const HELD_OUT_SHARE = 0.08;

export interface Recording extends Writing {
  writer: string;
}

interface Row {
  writer: string;
  text: string;
  strokes: [x: number, y: number][][];
}

const splitOf = (writer: string): Split =>
  fractionOf(writer) < HELD_OUT_SHARE ? 'heldOut' : 'training';

export function* readRecordings(
  inkFolder: string,
  kind: 'chars' | 'words' | 'lines',
  split: Split
): Generator<Recording> {
  const file = readFileSync(join(inkFolder, 'train', `${kind}.jsonl.gz`));
  for (const line of gunzipSync(file).toString().trim().split('\n')) {
    const { writer, text, strokes }: Row = JSON.parse(line);
    if (splitOf(writer) !== split) continue;
    yield { writer, text, ink: strokes.map((stroke) => stroke.map(([x, y]) => ({ x, y }))) };
  }
}
