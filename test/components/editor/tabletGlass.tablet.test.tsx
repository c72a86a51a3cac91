import { Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { startStage } from '@/components/editor/canvas/stageThread';
import { tabletGlass } from '@/components/editor/canvas/tabletGlass';
import { fivePageStage } from '../../support/stage';

jest.mock('react-native-worklets', () => {
  const frames = [];
  const { createUiRuntime } = jest.requireActual('../../support/uiRuntime');
  const ui = createUiRuntime({ performance, requestAnimationFrame: (frame) => frames.push(frame) });
  return {
    uiRuntime: { ...ui, frames },
    scheduleOnUI: (worklet, value) => ui.carry(worklet)(ui.carry(value)),
    scheduleOnRN: ui.share((remote, value) => remote.onJsThread(value)),
  };
});
jest.mock('react-native-reanimated', () => {
  const ui = jest.requireMock('react-native-worklets').uiRuntime;
  return {
    makeMutable(initial) {
      let value = ui.carry(initial);
      const listeners = new Map();
      const set = (to) => {
        value = to;
        for (const listener of listeners.values()) listener(to);
      };
      return ui.share({ get: () => value, set, addListener: listeners.set.bind(listeners) });
    },
  };
});
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  GestureDetector: 'GestureDetector',
}));

const { uiRuntime } = jest.requireMock('react-native-worklets');
const { OTHER, STYLUS, TOUCH } = PointerType;

function mount(kit = {}) {
  uiRuntime.share(Skia);
  const events = [];
  const onCamera = jest.fn();
  const stage = startStage(fivePageStage(kit), tabletGlass, {
    onEvents: (some) => events.push(...some),
    onCamera,
  });
  render(<tabletGlass.Surface frame={stage.frame} onContacts={stage.onContacts} />);
  const fail = jest.fn();
  const { gesture } = screen.UNSAFE_getByType('GestureDetector').props;
  const [call, callForce] = gesture.toGestureArray().map(({ handlers }) => (name, event) => {
    uiRuntime.carry(handlers[name])(event, { fail });
    for (const frame of uiRuntime.frames.splice(0)) frame();
  });
  const touches = (phase, pointerType, id, x, y) =>
    call(`onTouches${phase}`, { pointerType, numberOfTouches: 1, changedTouches: [{ id, x, y }] });
  return {
    stage,
    onCamera,
    call,
    callForce,
    fail,
    touches,
    events: (type) => events.filter((event) => event.type === type),
    drag(pointerType) {
      touches('Down', pointerType, 0, 200, 550);
      touches('Move', pointerType, 0, 400, 400);
      touches('Up', pointerType, 0, 400, 400);
    },
  };
}

test('a palm that the gesture also calls a stylus leaves no mark, and pressure is kept', () => {
  const { stage, call, touches, events } = mount();
  touches('Down', STYLUS, 0, 100, 300);
  touches('Down', STYLUS, 1, 300, 500);
  call('onUpdate', { stylusData: { pressure: 0.4 } });
  touches('Move', STYLUS, 0, 150, 300);
  touches('Up', STYLUS, 0, 150, 300);
  touches('Move', STYLUS, 1, 300, 400);
  touches('Cancelled', STYLUS, 1, 300, 400);

  const pressures = events('stroke').map(({ points }) => [...points].filter((_, i) => i % 4 === 2));
  expect(pressures).toEqual([[0.5, Platform.OS === 'ios' ? 0.8 : 0.4]]);
  expect(stage.camera.get().top).toBe(100);
});

test.each([
  ['pen', 'stroke'],
  ['highlighter', 'stroke'],
  ['shape', 'stroke'],
  ['eraser', 'erase'],
  ['lasso', 'lasso'],
])('the %s works on the UI thread, beside the ruler', (tool, outcome) => {
  const { stage, drag, events } = mount({ tool });
  stage.showRuler(true);
  drag(STYLUS);
  expect(events(outcome)).not.toEqual([]);
});

test('a finger scrolls on the UI thread', () => {
  const { drag, events, onCamera } = mount();
  drag(TOUCH);
  expect(onCamera.mock.lastCall[0].top).toBeGreaterThan(250);
  expect(events('stroke')).toEqual([]);
});

test('a selection handed to the UI thread can be dragged there', () => {
  const { stage, drag, events } = mount({ tool: 'lasso' });
  const selection = {
    pageId: 'first',
    box: { x: 100, y: 600, w: 200, h: 200 },
    picture: stage.frame.get(),
  };
  stage.setPages(['first']);
  stage.show({ pages: {}, dried: 0, selection });
  drag(STYLUS);
  expect(events('move')).toHaveLength(1);
});

test('old frames are freed, and recent ones are not', () => {
  const { stage } = mount();
  const disposals = Array.from({ length: 40 }, (_, top) => {
    stage.moveCamera({ top });
    return jest.spyOn(stage.frame.get(), 'dispose');
  });
  const counts = disposals.map(({ mock }) => mock.calls.length);
  expect(counts).toEqual([...Array(24).fill(1), ...Array(16).fill(0)]);
});

if (Platform.OS === 'android') {
  test('the eraser end erases', () => {
    const { drag, events } = mount();
    drag(OTHER);
    expect(events('erase')).not.toEqual([]);
  });

  test.each([
    ['a finger after the pen', STYLUS, undefined, []],
    ['a finger after the eraser', OTHER, undefined, []],
    ['the pen after a finger', TOUCH, { pressure: 0.4 }, ['stroke']],
  ])('with a thumb on the toolbar, %s is known for what it is', (_, stale, stylusData, marks) => {
    const { call, touches, events } = mount();
    call('onBegin', { stylusData });
    touches('Down', stale, 1, 200, 550);
    touches('Move', stale, 1, 400, 400);
    touches('Up', stale, 1, 400, 400);
    expect([...events('stroke'), ...events('erase')].map(({ type }) => type)).toEqual(marks);
  });
}

if (Platform.OS === 'ios') {
  const mountOnPad = () => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);
    return mount();
  };

  test('force does not make a pen of a finger on a phone', () => {
    expect(mount().callForce).toBeUndefined();
  });

  test.each([
    ['holds the palm', TOUCH, 600],
    ['takes it for a finger', TOUCH, 300],
    ['reports it too', STYLUS, 300],
  ])('the pencil leaves one stroke when the pan %s', (_, pointerType, y) => {
    const { stage, touches, callForce, events } = mountOnPad();
    touches('Down', pointerType, 0, 100, y);
    callForce('onBegin', { x: 100, y: 300, force: 0.1 });
    touches('Move', pointerType, 0, 200, y - 80);
    callForce('onUpdate', { x: 200, y: 220, force: 0.2 });
    touches('Up', pointerType, 0, 200, y - 80);
    callForce('onFinalize', { x: 200, y: 220, force: 0 });

    expect(events('stroke').map(({ points }) => points.length / 4)).toEqual([2]);
    expect(stage.camera.get().top).toBe(100);
  });

  test('the force gesture lets go of a finger, which scrolls on, and keeps the pencil', () => {
    const { touches, callForce, fail, onCamera } = mountOnPad();
    const moveOften = () => {
      for (let move = 0; move < 5; move++) callForce('onTouchesMove');
    };
    touches('Down', TOUCH, 0, 200, 550);
    callForce('onTouchesDown');
    moveOften();
    expect(fail).toHaveBeenCalledTimes(1);
    callForce('onFinalize', { x: 200, y: 550, force: Number.NaN });
    touches('Move', TOUCH, 0, 200, 400);
    expect(onCamera).toHaveBeenCalled();

    callForce('onTouchesDown');
    callForce('onBegin', { x: 100, y: 300, force: 0.1 });
    moveOften();
    expect(fail).toHaveBeenCalledTimes(1);
  });
}
