import type { Box } from '@/contract/bodies';
import { boxOfPoints } from '@/lib/ink/box';
import { POINT_SIZE, type Points, type Trace } from '@/lib/ink/points';
import { type Band, bandOf, type Moments, momentsOf } from '../band';

/** A stroke with its measures. */
export interface Piece {
  trace: Trace;
  /** Its place in written order. */
  order: number;
  box: Box;
  moments: Moments;
  /** Its moments without the slant of a single letter, which would pass for a line's slope. */
  body: Moments;
  band: Band;
  /** How far the pen went up and down. */
  climb: number;
}

/** In page units: nothing lower can be a letter. */
const DOT_HEIGHT = 2;
/** A bar is low for its width, and climbs little for its length. */
const BAR_HEIGHT = 0.45;
const BAR_CLIMB = 0.38;
/** A wavy underline climbs as script does, but no word is this low for its width. */
const WAVE_HEIGHT = 0.09;
/** A straight stroke's path, at most, for each unit of its diagonal. */
const STRAIGHT_LENGTH = 1.2;
/** A letter of script climbs about this many times the height of its word. */
const CLIMBS_PER_LETTER = 2;
const WORD_CLIMBS = 3;

/** Strokes never change, and a page is grouped again after every pause in the writing. */
const measured = new WeakMap<Trace, Piece>();

function climbOf(points: Points) {
  let climb = 0;
  for (let y = POINT_SIZE + 1; y < points.length; y += POINT_SIZE) {
    const step = points[y] - points[y - POINT_SIZE];
    climb += step < 0 ? -step : step;
  }
  return climb;
}

export function pieceOf(trace: Trace, order: number): Piece {
  const known = measured.get(trace);
  if (known) return known.order === order ? known : { ...known, order };
  const { points } = trace;
  const moments = momentsOf(points);
  const box = boxOfPoints(points);
  const climb = climbOf(points);
  const isWord = climb > WORD_CLIMBS * box.h && box.w > box.h;
  const body = isWord ? moments : { ...moments, xy: (moments.x * moments.y) / moments.length };
  const piece = { trace, order, box, moments, body, band: bandOf([body]), climb };
  measured.set(trace, piece);
  return piece;
}

const isBar = ({ box, moments, climb }: Piece) =>
  box.h <= BAR_HEIGHT * box.w && climb <= BAR_CLIMB * moments.length;

/** Dots, dashes, crossbars and underlines have no height to tell the size of their writing by. */
export const isMark = (piece: Piece) =>
  piece.box.h <= Math.max(DOT_HEIGHT, WAVE_HEIGHT * piece.box.w) || isBar(piece);

export const isStraight = ({ box, moments }: Piece) =>
  moments.length <= STRAIGHT_LENGTH * Math.hypot(box.w, box.h);

/** Roughly how many letters some strokes make, whether printed or joined up. */
export const countLetters = (pieces: readonly Piece[]) =>
  pieces.reduce((sum, { box, climb }) => sum + Math.max(1, climb / box.h / CLIMBS_PER_LETTER), 0);
