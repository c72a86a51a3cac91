import fc from 'fast-check';
import { scaleOf } from '@/lib/stage/camera';
import { nudge, setPages } from '@/lib/stage/stage';
import { FINGER, handOnStage, OTHER_FINGER, PEN, path } from '../../support/stage';

describe.each([false, true])('with finger drawing %s', (fingerDraws) => {
  test('a palm that lands, moves and is cancelled mid-stroke leaves one unbroken stroke', () => {
    const { down, move, up, cancel, strokes } = handOnStage({ fingerDraws });
    down(PEN, 100, 300);
    down(FINGER, 300, 400);
    move(PEN, 120, 300);
    move(FINGER, 340, 480);
    cancel(FINGER, 340, 480);
    move(PEN, 140, 300);
    up(PEN, 140, 300);
    expect(strokes()).toEqual([path(100, 300, 120, 300, 140, 300)]);
  });

  test('a palm that rests first and drifts neither blocks the pen nor moves the page', () => {
    const { stage, down, move, up, drag, wait, strokes } = handOnStage({ fingerDraws });
    down(FINGER, 400, 500);
    move(FINGER, 400, 490);
    drag(PEN, path(100, 300, 120, 300));
    wait(3000);
    move(FINGER, 400, 430);
    drag(PEN, path(140, 300, 160, 300));
    up(FINGER, 400, 430);
    wait(500);
    expect(stage.camera.top).toBe(100);
    expect(strokes()).toEqual([path(100, 300, 120, 300), path(140, 300, 160, 300)]);
  });

  test('a palm that lands again between strokes neither marks nor scrolls', () => {
    const { stage, drag, strokes } = handOnStage({ fingerDraws });
    drag(PEN, path(100, 300, 120, 300));
    drag(FINGER, path(400, 500, 400, 470));
    expect(stage.camera.top).toBe(100);
    expect(strokes()).toHaveLength(1);
  });

  test("whatever the hand does, the pen's strokes come out exactly", () => {
    const place = fc.integer({ min: 0, max: 1000 });
    const touches = fc.array(
      fc.tuple(
        fc.constantFrom('down', 'move', 'move', 'up', 'cancel'),
        fc.integer({ min: 2, max: 5 }),
        place,
        place
      )
    );
    fc.assert(
      fc.property(touches, touches, (before, during) => {
        const hand = handOnStage({ fingerDraws });
        for (const [phase, ...touch] of before) hand[phase](...touch);
        hand.down(PEN, 500, 300);
        fc.pre(hand.stage.gesture !== null);
        const { camera } = hand.stage;
        hand.stage.events.length = 0;
        for (const [phase, ...touch] of during) hand[phase](...touch);
        hand.move(PEN, 520, 310);
        hand.up(PEN, 520, 310);
        expect(hand.stage.camera).toBe(camera);
        expect(hand.strokes()).toEqual([path(500, 300, 520, 310)]);
      }),
      { seed: 3, numRuns: 500 }
    );
  });
});

test('a tap of the pen is a dot, and a cancelled pen keeps its ink', () => {
  const { down, move, cancel, drag, strokes } = handOnStage();
  drag(PEN, path(100, 300));
  down(PEN, 200, 300);
  move(PEN, 250, 300);
  cancel(PEN, 0, 0);
  expect(strokes()).toEqual([path(100, 300), path(200, 300, 250, 300)]);
});

test('a contact that is named the pen only after landing draws from there', () => {
  const { down, move, up, strokes } = handOnStage();
  down(PEN, 100, 300, { kind: 'finger' });
  move(PEN, 102, 300);
  move(PEN, 150, 300);
  up(PEN, 150, 300);
  expect(strokes()).toEqual([path(102, 300, 150, 300)]);
});

test('a finger scrolls, draws nothing, and the page glides to a stop', () => {
  const { stage, drag, wait, strokes } = handOnStage();
  drag(FINGER, path(500, 900, 500, 880, 500, 860));
  const dragged = stage.camera.top;
  expect(dragged).toBeCloseTo(100 + 40 / scaleOf(stage.camera));
  wait(5000);
  expect(stage.camera.top).toBeGreaterThan(dragged + 100);
  expect(stage.fling).toBeNull();
  expect(strokes()).toEqual([]);
});

test('with finger drawing on, one finger draws and two scroll', () => {
  const { stage, down, move, up, drag, strokes } = handOnStage({ fingerDraws: true });
  drag(FINGER, path(100, 300, 200, 300));
  expect(strokes()).toEqual([path(100, 300, 200, 300)]);
  down(FINGER, 400, 900);
  move(FINGER, 400, 895);
  down(OTHER_FINGER, 600, 900);
  for (let y = 890; y >= 700; y -= 10) {
    move(FINGER, 400, y);
    move(OTHER_FINGER, 600, y);
  }
  up(FINGER, 400, 700);
  up(OTHER_FINGER, 600, 700);
  expect(strokes()).toHaveLength(1);
  expect(stage.camera.top).toBeCloseTo(100 + 200 / scaleOf(stage.camera), 0);
});

test('a pinch zooms, up to four times', () => {
  const { stage, down, move } = handOnStage();
  down(FINGER, 450, 500);
  down(OTHER_FINGER, 550, 500);
  move(OTHER_FINGER, 650, 500);
  expect(stage.camera.zoom).toBe(2);
  move(FINGER, 0, 500);
  expect(stage.camera.zoom).toBe(4);
});

test.each([
  [900, 0],
  [1100, 1],
])('a two-finger tap %i ms after the pen undoes %i times', (pause, undos) => {
  const { down, up, drag, wait, events } = handOnStage();
  drag(PEN, path(100, 300, 120, 300));
  wait(pause);
  down(FINGER, 400, 500);
  down(OTHER_FINGER, 460, 500);
  up(FINGER, 400, 500);
  up(OTHER_FINGER, 460, 500);
  expect(events('undo')).toHaveLength(undos);
});

test('neither the wheel nor a page arriving above moves the paper under the pen', () => {
  const { stage, down, move, up, strokes, events } = handOnStage();
  down(PEN, 100, 300);
  nudge(stage, { x: 0, y: 0, dx: 0, dy: -500, spread: 1, turn: 0 });
  setPages(stage, ['arrived', ...stage.pageIds]);
  move(PEN, 200, 300);
  up(PEN, 200, 300);
  expect(events('stroke')[0].pageId).toBe('one');
  expect(strokes()).toEqual([path(100, 300, 200, 300)]);
});
