import { type Camera, dragCamera, PAGE_PITCH, pageAt, settle } from './camera';
import { type Contact, type Drag, type Intent, interpret } from './contacts';
import { beginGesture, extendGesture, finishGesture, guidingEdge } from './gesture';
import { straightenIfHeld } from './inking';
import { carryRuler, gripAt, keepOnCanvas, swingRuler } from './ruler';
import type { Stage } from './state';

/** A contact that stays within this many points is a tap. */
const TAP_SLOP = 6;
/** A fling loses all but 1/e of its speed in this time. */
const FLING_DECAY_MS = 400;
/** In points a millisecond. */
const SLOWEST_FLING = 0.03;

export function moveCamera(stage: Stage, to: Partial<Camera>) {
  'worklet';
  stage.camera = settle({ ...stage.camera, ...to });
  stage.fling = null;
  if (stage.ruler) stage.ruler = keepOnCanvas(stage.ruler, stage.camera);
}

/** The page in view stays where it is when others come or go above it. */
export function setPages(stage: Stage, pageIds: string[]) {
  'worklet';
  const was = pageAt(stage.camera, stage.camera.height / 2);
  const now = pageIds.indexOf(stage.pageIds[was]);
  stage.pageIds = pageIds;
  moveCamera(stage, {
    pageCount: pageIds.length,
    top: stage.camera.top + (now < 0 ? 0 : now - was) * PAGE_PITCH,
  });
}

export function showRuler(stage: Stage, shown: boolean) {
  'worklet';
  const { width, height } = stage.camera;
  stage.ruler = shown
    ? keepOnCanvas({ x: width / 2, y: height / 2, turned: 0 }, stage.camera)
    : null;
}

/** Scrolls or zooms as a wheel or a key does. The page never moves under the pen. */
export function nudge(stage: Stage, drag: Drag) {
  'worklet';
  if (!stage.gesture) moveCamera(stage, dragCamera(stage.camera, drag));
}

function grab(stage: Stage, x: number, y: number) {
  'worklet';
  const { camera, ruler } = stage;
  stage.grip = { on: (ruler && gripAt(ruler, x, y)) ?? 'page', x, y, camera, ruler };
}

function dragGrip(stage: Stage, drag: Drag) {
  'worklet';
  const { grip, ruler, camera } = stage;
  if (!grip) return;
  grip.x = drag.x;
  grip.y = drag.y;
  const swings = grip.on === 'end' && stage.contacts.fingers.length < 2;
  if (grip.on === 'page') stage.camera = dragCamera(camera, drag);
  else if (ruler)
    stage.ruler = keepOnCanvas(swings ? swingRuler(ruler, drag) : carryRuler(ruler, drag), camera);
}

function press(stage: Stage, { x, y, kind }: Contact, draws: boolean) {
  'worklet';
  stage.press = { x, y };
  stage.events.push({ type: 'press', x, y, kind, draws });
}

function endPress(stage: Stage, type: 'stray' | 'lift' | 'withdraw') {
  'worklet';
  stage.press = null;
  stage.events.push({ type });
}

function draw(stage: Stage, contact: Contact) {
  'worklet';
  const { grip, gesture } = stage;
  const { x, y } = contact;
  if (stage.press && Math.hypot(x - stage.press.x, y - stage.press.y) > TAP_SLOP)
    endPress(stage, 'stray');
  if (grip) dragGrip(stage, { x, y, dx: x - grip.x, dy: y - grip.y, spread: 1, turn: 0 });
  else if (gesture) extendGesture(stage, gesture, contact);
  // A stroke that began on the desk starts where it reaches the paper.
  else beginGesture(stage, contact);
}

function obey(stage: Stage, intent: Intent, time: number) {
  'worklet';
  const { grip, gesture, ruler, selection } = stage;
  switch (intent.type) {
    case 'begin': {
      const { contact } = intent;
      if (ruler && gripAt(ruler, contact.x, contact.y) && !guidingEdge(stage, contact))
        return grab(stage, contact.x, contact.y);
      press(stage, contact, true);
      return beginGesture(stage, contact);
    }
    case 'draw':
      return draw(stage, intent.contact);
    case 'finish':
      endPress(stage, 'lift');
      if (gesture) finishGesture(stage, gesture);
      stage.gesture = stage.grip = null;
      return;
    case 'withdraw':
      if (selection) selection.dx = selection.dy = 0;
      if (grip)
        moveCamera(stage, { left: grip.camera.left, top: grip.camera.top, zoom: grip.camera.zoom });
      if (grip?.ruler && ruler) stage.ruler = grip.ruler;
      stage.gesture = stage.grip = null;
      return endPress(stage, 'withdraw');
    case 'press':
      return press(stage, intent.contact, false);
    case 'tap':
      return endPress(stage, 'lift');
    case 'grab':
      endPress(stage, 'withdraw');
      return grab(stage, intent.x, intent.y);
    case 'drag':
      return dragGrip(stage, intent.drag);
    case 'release':
      if (grip?.on === 'page') stage.fling = { vx: intent.vx, vy: intent.vy, at: time };
      stage.grip = null;
      return;
    case 'undo':
      stage.events.push({ type: 'undo' });
  }
}

/** The one way in for both platforms' input adapters. */
export function touch(stage: Stage, contacts: Contact[]) {
  'worklet';
  for (const contact of contacts) {
    if (contact.phase === 'down') stage.fling = null;
    for (const intent of interpret(stage.contacts, contact, stage.kit.fingerDraws))
      obey(stage, intent, contact.time);
  }
}

/** Lets time pass while there is a fling or a gesture. Returns whether anything moved. */
export function advance(stage: Stage, now: number): boolean {
  'worklet';
  const { fling, gesture } = stage;
  if (gesture) {
    const wasStraight = gesture.straight;
    straightenIfHeld(gesture, now);
    return gesture.straight !== wasStraight;
  }
  if (!fling) return false;
  const kept = Math.exp(Math.min(0, fling.at - now) / FLING_DECAY_MS);
  const glide = FLING_DECAY_MS * (1 - kept);
  nudge(stage, { x: 0, y: 0, dx: fling.vx * glide, dy: fling.vy * glide, spread: 1, turn: 0 });
  if (Math.hypot(fling.vx, fling.vy) * kept > SLOWEST_FLING)
    stage.fling = { vx: fling.vx * kept, vy: fling.vy * kept, at: now };
  return true;
}
