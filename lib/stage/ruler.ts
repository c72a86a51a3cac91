import { clamp } from '../clamp';
import type { Camera } from './camera';
import type { Drag } from './contacts';

/** It lies on the glass, so its centre and length are in points on the canvas. */
export interface Ruler {
  x: number;
  y: number;
  length: number;
  /** As the hand turned it, before snapping. */
  turned: number;
}

export const LONGEST_RULER = 800;
export const RULER_BREADTH = 72;
/** A pen or a single finger this near an end turns the ruler; elsewhere it moves it. */
export const RULER_GRIP = 64;

const DEGREE = Math.PI / 180;
const SNAP_STEP = 45 * DEGREE;
const SNAP_WITHIN = 3 * DEGREE;
/** A stroke that starts this far outside or inside an edge follows it. */
const EDGE_OUTSIDE = 28;
const EDGE_INSIDE = 12;

export function keepOnCanvas(ruler: Omit<Ruler, 'length'>, { width, height }: Camera): Ruler {
  'worklet';
  return {
    ...ruler,
    x: clamp(ruler.x, 0, width),
    y: clamp(ruler.y, 0, height),
    length: Math.min(LONGEST_RULER, width - 48),
  };
}

export function angleOf({ turned }: Ruler): number {
  'worklet';
  const nearest = Math.round(turned / SNAP_STEP) * SNAP_STEP;
  return Math.abs(turned - nearest) <= SNAP_WITHIN ? nearest : turned;
}

/** From 0 when level to 90 when upright. */
export function degreesOf(ruler: Ruler): number {
  'worklet';
  return Math.round(Math.acos(Math.abs(Math.cos(angleOf(ruler)))) / DEGREE);
}

function fromCentre(ruler: Ruler, x: number, y: number) {
  'worklet';
  const cos = Math.cos(angleOf(ruler));
  const sin = Math.sin(angleOf(ruler));
  const dx = x - ruler.x;
  const dy = y - ruler.y;
  return { along: dx * cos + dy * sin, across: dy * cos - dx * sin, cos, sin };
}

export function gripAt(ruler: Ruler, x: number, y: number): 'middle' | 'end' | null {
  'worklet';
  const { along, across } = fromCentre(ruler, x, y);
  const fromEnd = ruler.length / 2 - Math.abs(along);
  if (fromEnd < 0 || Math.abs(across) > RULER_BREADTH / 2) return null;
  return fromEnd < RULER_GRIP ? 'end' : 'middle';
}

/** The edge that a stroke starting here follows: -1 or 1, or 0 for neither. */
export function edgeAt(ruler: Ruler, x: number, y: number): number {
  'worklet';
  const { along, across } = fromCentre(ruler, x, y);
  const outside = Math.abs(across) - RULER_BREADTH / 2;
  const near =
    Math.abs(along) <= ruler.length / 2 && outside <= EDGE_OUTSIDE && outside >= -EDGE_INSIDE;
  return near ? Math.sign(across) : 0;
}

/** The nearest point that lies `gap` outside an edge. */
export function ontoEdge(ruler: Ruler, edge: number, gap: number, x: number, y: number) {
  'worklet';
  const { across, cos, sin } = fromCentre(ruler, x, y);
  const shift = edge * (RULER_BREADTH / 2 + gap) - across;
  return { x: x - shift * sin, y: y + shift * cos };
}

/** Carries the ruler with the fingers, turning it about them. */
export function carryRuler(ruler: Ruler, { x, y, dx, dy, turn }: Drag): Ruler {
  'worklet';
  const armX = ruler.x + dx - x;
  const armY = ruler.y + dy - y;
  return {
    ...ruler,
    x: x + armX * Math.cos(turn) - armY * Math.sin(turn),
    y: y + armX * Math.sin(turn) + armY * Math.cos(turn),
    turned: ruler.turned + turn,
  };
}

/** Swings the ruler about its centre. */
export function swingRuler(ruler: Ruler, { x, y, dx, dy }: Drag): Ruler {
  'worklet';
  const turn =
    Math.atan2(y - ruler.y, x - ruler.x) - Math.atan2(y - dy - ruler.y, x - dx - ruler.x);
  return { ...ruler, turned: ruler.turned + turn };
}
