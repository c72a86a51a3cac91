import { growBox } from '@/lib/ink/box';
import type { Grid } from './grid';
import { distance, endsOf, outlineOf, type Spot } from './outline';
import type { Piece } from './piece';

/** A shaft's path, at most, for each unit of the distance that it covers. */
const MAX_BEND = 1.3;
/** A head's reach as a share of the shaft. Letters such as "k" and "4" are stubby steep arrows. */
const HEAD_REACH = { level: 0.7, steep: 0.33 };
/** A bent arrow points the way that its shaft runs from this far along. */
const NECK = 0.85;
/** An arrow is larger than all but a few letters near it. A hasty "4" has only the shape. */
const MIN_SIZE = 1.4;
const MAX_PEER_SHARE = 0.25;
/** From barb to barb, in page units. */
const MIN_SPAN = 4;
/** The shape of a head, in spans. */
const WEDGE = { minBarb: 0.2, minDepth: 0.2, maxDepth: 1.6, maxMiss: 0.4, maxBulge: 0.15 };

/** Whether spots form a ">" with its point at the origin. */
function isWedge(spots: Spot[]) {
  const point = spots.reduce((a, b) => (b.x > a.x ? b : a));
  const upper = spots.reduce((a, b) => (b.y < a.y ? b : a));
  const lower = spots.reduce((a, b) => (b.y > a.y ? b : a));
  const span = lower.y - upper.y;
  const back = Math.min(upper.x, lower.x);
  const bulge = ({ x, y }: Spot) => {
    const barb = y < point.y ? upper : lower;
    const area =
      Math.abs(y - point.y) * (point.x - barb.x) - Math.abs(barb.y - point.y) * (point.x - x);
    return Math.max(area / distance(point, barb), back - x);
  };
  return (
    span > MIN_SPAN &&
    Math.min(-upper.y, lower.y) > WEDGE.minBarb * span &&
    point.x - Math.max(upper.x, lower.x) > WEDGE.minDepth * span &&
    point.x - back < WEDGE.maxDepth * span &&
    Math.hypot(point.x, point.y) < WEDGE.maxMiss * span &&
    spots.every((spot) => bulge(spot) < WEDGE.maxBulge * span)
  );
}

function headReach(tail: Spot, tip: Spot) {
  const isSteep = Math.abs(tip.y - tail.y) > Math.abs(tip.x - tail.x);
  return (isSteep ? HEAD_REACH.steep : HEAD_REACH.level) * distance(tail, tip);
}

function isHead(spots: Spot[], shaft: Spot[]) {
  const tip = shaft[shaft.length - 1];
  const reach = headReach(shaft[0], tip);
  if (spots.some((spot) => distance(spot, tip) > reach)) return false;
  const neck = shaft[Math.floor(NECK * (shaft.length - 1))];
  const cos = (tip.x - neck.x) / distance(neck, tip);
  const sin = (tip.y - neck.y) / distance(neck, tip);
  return isWedge(
    spots.map(({ x, y }) => ({
      x: (x - tip.x) * cos + (y - tip.y) * sin,
      y: (y - tip.y) * cos - (x - tip.x) * sin,
    }))
  );
}

/** Drawn without lifting the pen: the head begins where the stroke first turns back. */
function isWholeArrow(piece: Piece) {
  if (piece.box.w < piece.box.h || piece.box.h < MIN_SPAN) return false;
  const outline = outlineOf(piece);
  const [tail] = outline;
  const turn = outline.findIndex(
    (spot, i) => distance(tail, spot) > distance(tail, outline[i + 1] ?? spot)
  );
  const shaftLength = (piece.moments.length * turn) / (outline.length - 1);
  return (
    turn > 0 &&
    shaftLength <= MAX_BEND * distance(tail, outline[turn]) &&
    isHead(outline.slice(turn), outline.slice(0, turn + 1))
  );
}

/** A head is one stroke, or one for each barb. */
function headAt(end: 0 | 1, shaft: Piece, neighbours: Piece[]) {
  const ends = endsOf(shaft);
  const reach = headReach(...ends);
  const near = neighbours.filter(
    ({ band, box }) =>
      box.h < 2 * reach && distance(band, ends[end]) < Math.min(reach, box.w + box.h)
  );
  if (near.length === 0) return [];
  const path = end === 1 ? outlineOf(shaft) : outlineOf(shaft).reverse();
  const choices = near.flatMap((piece, i) => (i > 0 ? [[piece], [near[i - 1], piece]] : [[piece]]));
  return choices.find((choice) => isHead(choice.flatMap(outlineOf), path)) ?? [];
}

function arrowShapeAt(pieces: readonly Piece[], index: number) {
  const shaft = pieces[index];
  if (isWholeArrow(shaft)) return [shaft];
  if (shaft.moments.length > MAX_BEND * distance(...endsOf(shaft))) return [];
  const neighbours = pieces.slice(Math.max(0, index - 2), index + 3).filter((p) => p !== shaft);
  const heads = [...headAt(0, shaft, neighbours), ...headAt(1, shaft, neighbours)];
  return heads.length > 0 ? [shaft, ...heads] : [];
}

/**
 * The strokes of an arrow whose shaft is `pieces[index]`, if it is one. Left in a line, an arrow
 * after "8:2" reads as "8:2-7". `letters` holds each letter at its centre.
 */
export function arrowAt(pieces: readonly Piece[], index: number, letters: Grid<Piece>): Piece[] {
  const arrow = arrowShapeAt(pieces, index);
  if (arrow.length === 0) return arrow;
  const { box } = pieces[index];
  const size = Math.max(box.w, box.h);
  const near = [...letters.touching(growBox(box, 2 * size))].filter((p) => !arrow.includes(p));
  const peers = near.filter((letter) => MIN_SIZE * letter.box.h > size);
  return peers.length > MAX_PEER_SHARE * near.length ? [] : arrow;
}
