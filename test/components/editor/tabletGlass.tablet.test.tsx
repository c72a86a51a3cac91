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
      const set = (to) => {
        value = to;
      };
      return ui.share({ get: () => value, set });
    },
  };
});
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  GestureDetector: 'GestureDetector',
}));

const { uiRuntime } = jest.requireMock('react-native-worklets');
const { STYLUS, TOUCH } = PointerType;

function mount(kit = {}) {
  uiRuntime.share(Skia);
  const events = [];
  const onCamera = jest.fn();
  const stage = startStage(fivePageStage(kit), tabletGlass, {
    onEvents: (some) => events.push(...some),
    onCamera,
  });
  render(<tabletGlass.Surface frame={stage.frame} onContacts={stage.onContacts} />);
  const { handlers } = screen.UNSAFE_getByType('GestureDetector').props.gesture;
  const call = (name, event) => {
    uiRuntime.carry(handlers[name])(event);
    for (const frame of uiRuntime.frames.splice(0)) frame();
  };
  const touches = (phase, pointerType, id, x, y) =>
    call(`onTouches${phase}`, { pointerType, changedTouches: [{ id, x, y }] });
  return {
    stage,
    onCamera,
    call,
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
