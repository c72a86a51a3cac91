import { pageCorner, scaleOf, settle } from '@/lib/stage/camera';
import { advance, touch } from '@/lib/stage/stage';
import { newStage } from '@/lib/stage/state';

export const PEN = 1;
export const FINGER = 2;
export const OTHER_FINGER = 3;

export function fivePageStage(kit = {}) {
  return newStage(
    {
      tool: 'pen',
      color: '#000000',
      width: 2,
      shapeKind: 'rect',
      eraserWidth: 10,
      fingerDraws: false,
      ...kit,
    },
    ['one', 'two', 'three', 'four', 'five'],
    settle({ left: 0, top: 100, zoom: 1, width: 1024, height: 1200, pageCount: 5 })
  );
}

/** A stage, and a hand whose every event comes 8 ms after the last. */
export function handOnStage(kit = {}) {
  const stage = fivePageStage(kit);
  let time = 0;
  const send =
    (phase) =>
    (id, x, y, extra = {}) => {
      time += 8;
      touch(stage, [
        { phase, id, kind: id === PEN ? 'pen' : 'finger', x, y, pressure: 0.5, time, ...extra },
      ]);
    };
  const [down, move, up, cancel] = ['down', 'move', 'up', 'cancel'].map(send);
  const events = (type) => stage.events.filter((event) => event.type === type);
  return {
    stage,
    down,
    move,
    up,
    cancel,
    events,
    wait(ms) {
      time += ms;
      advance(stage, time);
    },
    drag(id, path, extra = {}) {
      down(id, ...path[0], extra);
      for (const point of path.slice(1)) move(id, ...point, extra);
      up(id, ...path.at(-1));
    },
    /** The strokes made so far, as whole points on the canvas. */
    strokes: () =>
      events('stroke').map(({ points, pageId }) => {
        const { x, y } = pageCorner(stage.camera, stage.pageIds.indexOf(pageId));
        const scale = scaleOf(stage.camera);
        return Array.from({ length: points.length / 4 }, (_, i) => [
          Math.round(x + points[4 * i] * scale),
          Math.round(y + points[4 * i + 1] * scale),
        ]);
      }),
  };
}

/** Pairs up x, y, x, y. */
export const path = (...values) => values.flatMap((x, i) => (i % 2 ? [] : [[x, values[i + 1]]]));
