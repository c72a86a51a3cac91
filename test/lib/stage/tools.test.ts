import { PAGE_HEIGHT } from '@/lib/ink/page';
import { degreesOf } from '@/lib/stage/ruler';
import { showRuler } from '@/lib/stage/stage';
import { FINGER, handOnStage, OTHER_FINGER, PEN, path } from '../../support/stage';

test('a very long stroke is split at 10,000 points, with no gap', () => {
  const { drag, strokes } = handOnStage();
  drag(
    PEN,
    Array.from({ length: 10_500 }, (_, i) => [100 + (i % 700), 300 + i / 50])
  );
  const [first, second] = strokes();
  expect([first.length, second.length]).toEqual([10_000, 501]);
  expect(second[0]).toEqual(first.at(-1));
});

test('a stroke that starts on the desk is kept from where it reaches the paper', () => {
  const { drag, strokes } = handOnStage();
  drag(PEN, path(10, 300, 30, 300, 60, 300));
  expect(strokes()).toEqual([path(30, 300, 60, 300)]);
});

test.each([
  ['a long, wavering line', (i) => [100 + 5 * i, 300 + 6 * Math.sin(i / 9)], 2],
  ['a short line', (i) => [100 + i, 300], 60],
  ['an arc', (i) => [100 + 5 * i, 300 + 80 * Math.sin(i / 19)], 60],
  ['a cursive word', (i) => [100 + 5 * i + 14 * Math.cos(i), 300 + 8 * Math.sin(i)], 60],
])('holding the pen still after %s', (_, pointAt, points) => {
  const { down, move, up, wait, strokes } = handOnStage();
  down(PEN, ...pointAt(0));
  for (let i = 1; i < 60; i++) move(PEN, ...pointAt(i));
  wait(700);
  up(PEN, ...pointAt(59));
  expect(strokes()[0]).toHaveLength(points);
});

test("the pen's eraser end erases, whichever tool is chosen", () => {
  const { drag, events, strokes } = handOnStage();
  drag(PEN, path(100, 300, 400, 300), { erasing: true });
  expect(events('erase')).toHaveLength(2);
  expect(strokes()).toEqual([]);
});

test.each([
  ['rect', path(100, 400, 100, 300, 300, 300, 300, 400, 100, 400)],
  ['triangle', path(100, 400, 200, 300, 300, 400, 100, 400)],
])('a dragged %s is its outline, and a tap makes none', (shapeKind, outline) => {
  const { drag, strokes } = handOnStage({ tool: 'shape', shapeKind });
  drag(PEN, path(500, 500));
  drag(PEN, path(100, 300, 700, 700, 300, 400));
  expect(strokes()).toEqual([outline]);
});

test('lassoed ink dragged towards the next page stops at the edge of its own', () => {
  const { stage, drag, events } = handOnStage({ tool: 'lasso' });
  stage.selection = { pageId: 'one', box: { x: 100, y: 400, w: 200, h: 40 }, dx: 0, dy: 0 };
  drag(PEN, path(200, 300, 200, 1900));
  expect(events('move')).toEqual([{ type: 'move', dx: 0, dy: PAGE_HEIGHT - 440 - 7 }]);
});

describe('the ruler', () => {
  function withRuler() {
    const hand = handOnStage();
    showRuler(hand.stage, true);
    return hand;
  }

  test('straightens strokes along its edge, and no others', () => {
    const { drag, strokes } = withRuler();
    drag(PEN, path(200, 555, 300, 530, 400, 590));
    drag(PEN, path(200, 455, 300, 430, 400, 490));
    expect(strokes()).toEqual([path(200, 563, 400, 563), path(200, 455, 300, 430, 400, 490)]);
  });

  test.each([PEN, FINGER])('is moved by its middle with contact %i, and the page stays', (id) => {
    const { stage, drag, strokes } = withRuler();
    drag(id, path(500, 600, 520, 700));
    expect(stage.ruler).toMatchObject({ x: 532, y: 700, turned: 0 });
    expect(stage.camera.top).toBe(100);
    expect(strokes()).toEqual([]);
  });

  test.each(path(2, 0, 20, 20, 43, 45, 88, 90))(
    'turned by an end to %i° shows %i°',
    (turned, shown) => {
      const { stage, drag } = withRuler();
      const angle = (turned * Math.PI) / 180;
      drag(PEN, path(892, 600, 512 + 380 * Math.cos(angle), 600 + 380 * Math.sin(angle)));
      expect(degreesOf(stage.ruler)).toBe(shown);
    }
  );

  test('turns with two fingers', () => {
    const { stage, down, move } = withRuler();
    down(FINGER, 400, 600);
    down(OTHER_FINGER, 600, 600);
    move(OTHER_FINGER, 600, 800);
    expect(degreesOf(stage.ruler)).toBe(45);
    expect(stage.camera.zoom).toBe(1);
  });
});
