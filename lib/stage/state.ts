import type { Box, ShapeKind } from '@/contract/bodies';
import type { Sweep } from '../ink/erasing';
import type { Nib } from '../ink/outline';
import type { Tool } from '../ink/tools';
import type { Camera } from './camera';
import { type ContactKind, type Contacts, noContacts } from './contacts';
import type { Ruler } from './ruler';

export interface Kit {
  tool: Tool;
  color: string;
  width: number;
  shapeKind: ShapeKind;
  /** For the pen's eraser end, whichever tool is chosen. */
  eraserWidth: number;
  fingerDraws: boolean;
}

/** What the pen is doing between landing on a page and lifting. */
export interface Gesture {
  action: Tool | 'move';
  pageId: string;
  /** The page's place on the canvas when the pen landed. */
  corner: { x: number; y: number };
  scale: number;
  nib: Nib;
  color: string;
  points: number[];
  startedAt: number;
  /** The ruler's edge that the stroke follows, or 0. */
  edge: number;
  /** Drawn as a line from its first point. */
  straight: boolean;
  /** Where the pen has stayed, and since when. */
  rest: { x: number; y: number; since: number };
  /** The outline of `points` up to index `outlined`, so that long strokes cost no more per frame. */
  outline: string;
  outlined: number;
}

/** A finished stroke, shown until the page's picture holds it. */
export interface WetInk {
  serial: number;
  pageId: string;
  nib: Nib;
  color: string;
  outline: string;
}

export type StageEvent =
  | { type: 'press'; x: number; y: number; kind: ContactKind; draws: boolean }
  /** The contact has moved too far to be a tap. */
  | { type: 'stray' }
  | { type: 'lift' | 'withdraw' | 'undo' }
  | { type: 'stroke'; serial: number; pageId: string; nib: Nib; color: string; points: number[] }
  | { type: 'erase'; pageId: string; sweep: Sweep }
  | { type: 'lasso'; pageId: string; points: number[] }
  | { type: 'move'; dx: number; dy: number };

/**
 * All that must answer the hand within a frame. On tablets it lives on the UI thread, so it is
 * plain data and the functions that change it are worklets.
 */
export interface Stage {
  kit: Kit;
  pageIds: string[];
  camera: Camera;
  ruler: Ruler | null;
  contacts: Contacts;
  /** Where a contact that may yet be a tap landed. */
  press: { x: number; y: number } | null;
  gesture: Gesture | null;
  /** What is being dragged, from where, and how things lay before. */
  grip: {
    on: 'page' | 'middle' | 'end';
    x: number;
    y: number;
    camera: Camera;
    ruler: Ruler | null;
  } | null;
  fling: { vx: number; vy: number; at: number } | null;
  /** The lassoed ink, and how far it has been dragged from `box`. */
  selection: { pageId: string; box: Box; dx: number; dy: number } | null;
  wet: WetInk[];
  strokesMade: number;
  /** What the rest of the app has yet to be told. */
  events: StageEvent[];
}

export function newStage(kit: Kit, pageIds: string[], camera: Camera): Stage {
  return {
    kit,
    pageIds,
    camera,
    ruler: null,
    contacts: noContacts(),
    press: null,
    gesture: null,
    grip: null,
    fling: null,
    selection: null,
    wet: [],
    strokesMade: 0,
    events: [],
  };
}
