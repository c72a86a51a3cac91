import { clamp } from '../clamp';
import { eraserRadius } from '../ink/erasing';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../ink/page';
import { POINT_SIZE } from '../ink/points';
import { pageAt, pageCorner, scaleOf } from './camera';
import type { Contact } from './contacts';
import { extendInk, finishInk } from './inking';
import { edgeAt, ontoEdge } from './ruler';
import type { Gesture, Stage } from './state';

/** The frame around lassoed ink, in page units. A drag from inside it moves the ink. */
export const SELECTION_MARGIN = 14;

/** A shape dragged out less than this was a slip. */
const SMALLEST_SHAPE = 6;

/** The ruler's edge that this contact would draw along, or 0. */
export function guidingEdge({ kit, ruler }: Stage, { x, y, erasing }: Contact): number {
  'worklet';
  return ruler && !erasing && (kit.tool === 'pen' || kit.tool === 'highlighter')
    ? edgeAt(ruler, x, y)
    : 0;
}

function isOnSelection({ selection }: Stage, pageId: string, x: number, y: number): boolean {
  'worklet';
  if (selection?.pageId !== pageId) return false;
  const { box } = selection;
  return Math.max(box.x - x, x - box.x - box.w, box.y - y, y - box.y - box.h) <= SELECTION_MARGIN;
}

function erase(stage: Stage, gesture: Gesture, x: number, y: number) {
  'worklet';
  const { pageId, points, nib } = gesture;
  const sweep = { x0: points[0], y0: points[1], x1: x, y1: y, radius: eraserRadius(nib.width) };
  stage.events.push({ type: 'erase', pageId, sweep });
  gesture.points = [x, y, 0, 0];
}

/** Starts a gesture if the contact is on a page. */
export function beginGesture(stage: Stage, contact: Contact) {
  'worklet';
  const { camera, kit, ruler } = stage;
  const scale = scaleOf(camera);
  const edge = guidingEdge(stage, contact);
  const at =
    ruler && edge ? ontoEdge(ruler, edge, (kit.width * scale) / 2, contact.x, contact.y) : contact;
  const index = pageAt(camera, at.y);
  const corner = pageCorner(camera, index);
  const x = (at.x - corner.x) / scale;
  const y = (at.y - corner.y) / scale;
  if (x < 0 || y < 0 || x > PAGE_WIDTH || y > PAGE_HEIGHT) return;

  const pageId = stage.pageIds[index];
  const tool = contact.erasing ? 'eraser' : kit.tool;
  stage.gesture = {
    action: tool === 'lasso' && isOnSelection(stage, pageId, x, y) ? 'move' : tool,
    pageId,
    corner,
    scale,
    nib: {
      tool: tool === 'highlighter' || tool === 'shape' ? tool : 'pen',
      shapeKind: tool === 'shape' ? kit.shapeKind : null,
      width: tool === 'eraser' ? kit.eraserWidth : kit.width,
    },
    color: kit.color,
    points: [x, y, contact.pressure, 0],
    startedAt: contact.time,
    edge,
    straight: edge !== 0 || tool === 'shape',
    rest: { x, y, since: contact.time },
    outline: '',
    outlined: 0,
  };
  if (tool === 'eraser') erase(stage, stage.gesture, x, y);
}

export function extendGesture(stage: Stage, gesture: Gesture, contact: Contact) {
  'worklet';
  const { action, corner, scale, edge, nib, points } = gesture;
  const { ruler, selection } = stage;
  const { pressure, time } = contact;
  const at =
    ruler && edge ? ontoEdge(ruler, edge, (nib.width * scale) / 2, contact.x, contact.y) : contact;
  const x = (at.x - corner.x) / scale;
  const y = (at.y - corner.y) / scale;

  if (action === 'eraser') erase(stage, gesture, x, y);
  else if (action === 'lasso') points.push(x, y, 0, 0);
  else if (action === 'shape')
    extendInk(stage, gesture, clamp(x, 0, PAGE_WIDTH), clamp(y, 0, PAGE_HEIGHT), pressure, time);
  else if (action !== 'move') extendInk(stage, gesture, x, y, pressure, time);
  else if (selection) {
    // Ink belongs to its page, so it stops at the edges.
    const { box } = selection;
    const within = (shift: number, before: number, after: number) =>
      clamp(
        shift,
        Math.min(0, SELECTION_MARGIN / 2 - before),
        Math.max(0, after - SELECTION_MARGIN / 2)
      );
    selection.dx = within(x - points[0], box.x, PAGE_WIDTH - box.x - box.w);
    selection.dy = within(y - points[1], box.y, PAGE_HEIGHT - box.y - box.h);
  }
}

export function finishGesture(stage: Stage, gesture: Gesture) {
  'worklet';
  const { action, pageId, points } = gesture;
  const { selection, events } = stage;
  const end = points.length - POINT_SIZE;
  const reach = Math.hypot(points[end] - points[0], points[end + 1] - points[1]);

  if (
    action === 'pen' ||
    action === 'highlighter' ||
    (action === 'shape' && reach >= SMALLEST_SHAPE)
  )
    finishInk(stage, gesture);
  else if (action === 'lasso') events.push({ type: 'lasso', pageId, points });
  else if (action === 'move' && selection && (selection.dx || selection.dy))
    events.push({ type: 'move', dx: selection.dx, dy: selection.dy });
}
