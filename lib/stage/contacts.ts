export type ContactKind = 'pen' | 'mouse' | 'finger';

/** One event from a platform's input adapter, in points from the canvas's corner. */
export interface Contact {
  phase: 'down' | 'move' | 'up' | 'cancel';
  id: number;
  kind: ContactKind;
  x: number;
  y: number;
  pressure: number;
  time: number;
  /** The pen's eraser end or button. */
  erasing?: boolean;
  /** Too wide for a fingertip, where the platform measures that. */
  broad?: boolean;
}

/** Fingers moved their centre by (dx, dy) to (x, y), spread by `spread` and turned by `turn`. */
export interface Drag {
  x: number;
  y: number;
  dx: number;
  dy: number;
  spread: number;
  turn: number;
}

export type Intent =
  | { type: 'begin' | 'draw' | 'finish' | 'press'; contact: Contact }
  | { type: 'grab'; x: number; y: number }
  | { type: 'drag'; drag: Drag }
  | { type: 'release'; vx: number; vy: number }
  /** The drawing, press or drag under way was not meant, and must leave no trace. */
  | { type: 'withdraw' }
  | { type: 'tap' | 'undo' };

interface Finger {
  id: number;
  /** Where it landed, until a drag begins. */
  x: number;
  y: number;
  landedAt: number;
}

export interface Contacts {
  drawer: { id: number; kind: ContactKind } | null;
  /** At most two. A palm is a contact that is not listed, so all its events fall through. */
  fingers: Finger[];
  drag: { since: number; movedAt: number; vx: number; vy: number } | null;
  penLiftedAt: number;
}

/** Within this long of the pen, a touch is probably the writing hand. */
const NEAR_PEN_MS = 1000;
/** Within this long, it is never taken to draw or press. */
const BETWEEN_STROKES_MS = 500;
const TAP_MS = 350;
const FINGER_SLOP = 8;
/** A resting hand drifts this far without meaning to scroll. */
const PALM_SLOP = 48;
/** Fingers that stopped this long before lifting throw nothing. */
const FLING_MS = 80;

export function noContacts(): Contacts {
  return { drawer: null, fingers: [], drag: null, penLiftedAt: -NEAR_PEN_MS };
}

function forgetFingers(state: Contacts, time: number): Intent[] {
  'worklet';
  const { fingers, drag } = state;
  state.fingers = [];
  state.drag = null;
  state.drawer = null;
  if (drag && time - drag.since > NEAR_PEN_MS) return [{ type: 'release', vx: 0, vy: 0 }];
  return fingers.length > 0 ? [{ type: 'withdraw' }] : [];
}

function penDown(state: Contacts, contact: Contact): Intent[] {
  'worklet';
  const intents = forgetFingers(state, contact.time);
  state.drawer = { id: contact.id, kind: contact.kind };
  intents.push({ type: 'begin', contact });
  return intents;
}

function whilePenIsDown(state: Contacts, contact: Contact): Intent[] {
  'worklet';
  if (contact.id !== state.drawer?.id) return [];
  if (contact.phase === 'move') return [{ type: 'draw', contact }];
  if (state.drawer.kind === 'pen') state.penLiftedAt = contact.time;
  state.drawer = null;
  // Ink is kept even when the system cancels the pen or loses its lift.
  const finish: Intent[] = [{ type: 'finish', contact }];
  return contact.phase === 'down' ? finish.concat(penDown(state, contact)) : finish;
}

function fingerDown(state: Contacts, contact: Contact, fingerDraws: boolean): Intent[] {
  'worklet';
  const { id, x, y, time } = contact;
  const { fingers } = state;
  if (fingers.length === 2) return forgetFingers(state, time);
  if (contact.broad || (state.drawer && time - fingers[0].landedAt > TAP_MS)) return [];
  fingers.push({ id, x, y, landedAt: time });
  if (fingers.length === 2) {
    state.drawer = null;
    return state.drag ? [] : [{ type: 'withdraw' }];
  }
  if (time - state.penLiftedAt < BETWEEN_STROKES_MS) return [];
  if (fingerDraws) state.drawer = { id, kind: 'finger' };
  return [{ type: fingerDraws ? 'begin' : 'press', contact }];
}

function measure(fingers: Finger[]) {
  'worklet';
  const a = fingers[0];
  const b = fingers[fingers.length - 1];
  const span = Math.max(1, Math.hypot(b.x - a.x, b.y - a.y));
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, span, angle: Math.atan2(b.y - a.y, b.x - a.x) };
}

function fingerMove(state: Contacts, finger: Finger, contact: Contact): Intent[] {
  'worklet';
  const { time } = contact;
  const intents: Intent[] = [];
  const from = measure(state.fingers);
  if (!state.drag) {
    const mayBeResting =
      finger.landedAt - state.penLiftedAt < NEAR_PEN_MS || time - finger.landedAt > TAP_MS;
    const travel = Math.hypot(contact.x - finger.x, contact.y - finger.y);
    if (travel < (mayBeResting ? PALM_SLOP : FINGER_SLOP)) return [];
    state.drag = { since: time, movedAt: finger.landedAt, vx: 0, vy: 0 };
    intents.push({ type: 'grab', x: from.x, y: from.y });
  }
  finger.x = contact.x;
  finger.y = contact.y;
  const { x, y, span, angle } = measure(state.fingers);
  const dx = x - from.x;
  const dy = y - from.y;

  // A running average over time, since two fingers report in the same instant.
  const elapsed = time - state.drag.movedAt;
  const window = Math.max(FLING_MS / 2, elapsed);
  state.drag.vx += (dx - state.drag.vx * elapsed) / window;
  state.drag.vy += (dy - state.drag.vy * elapsed) / window;
  state.drag.movedAt = time;
  intents.push({
    type: 'drag',
    drag: { x, y, dx, dy, spread: span / from.span, turn: angle - from.angle },
  });
  return intents;
}

function fingerUp(state: Contacts, finger: Finger, contact: Contact): Intent[] {
  'worklet';
  const { drawer, drag, fingers } = state;
  if (drag && fingers.length === 2) {
    state.fingers = fingers.filter((other) => other !== finger);
    return [];
  }
  forgetFingers(state, contact.time);
  if (drawer) return [{ type: 'finish', contact }];
  if (drag) {
    const thrown = contact.time - drag.movedAt < FLING_MS;
    return [{ type: 'release', vx: thrown ? drag.vx : 0, vy: thrown ? drag.vy : 0 }];
  }
  if (fingers.length === 1) return [{ type: 'tap' }];
  const { landedAt } = fingers[0];
  const undoes = contact.time - landedAt < TAP_MS && landedAt - state.penLiftedAt >= NEAR_PEN_MS;
  return undoes ? [{ type: 'undo' }] : [];
}

/** Settles whether a contact is the pen, a finger or a palm, and says what it means. */
export function interpret(state: Contacts, contact: Contact, fingerDraws: boolean): Intent[] {
  'worklet';
  const { phase, kind } = contact;
  if (state.drawer && state.drawer.kind !== 'finger') return whilePenIsDown(state, contact);
  if (phase === 'down')
    return kind === 'finger' ? fingerDown(state, contact, fingerDraws) : penDown(state, contact);

  const finger = state.fingers.find(({ id }) => id === contact.id);
  if (!finger) return [];
  if (phase === 'cancel' || contact.broad) return forgetFingers(state, contact.time);
  if (phase === 'up') return fingerUp(state, finger, contact);
  const alone = state.fingers.length === 1;
  // A tablet may name the pen only after it has landed.
  if (kind === 'pen' && alone) return penDown(state, contact);
  if (state.drawer) return [{ type: 'draw', contact }];
  return fingerDraws && alone && !state.drag ? [] : fingerMove(state, finger, contact);
}
