import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Dimensions, Modal, Platform } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { Desk } from '@/components/editor/Desk';

// Only native parts are stood in for.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => jest.requireActual('../support/expoSqlite').openExpoDatabase(),
}));
jest.mock('@/assets/model/ink.tflite', () => 1);
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: () => new Promise(() => {}) }));
jest.mock('@react-native-ai/apple', () => ({ AppleFoundationModels: { isAvailable: () => true } }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

/** With a cold cache, much of React Native is compiled as it is first rendered. */
jest.setTimeout(180_000);
jest.useFakeTimers();

Dimensions.set({ window: { width: 820, height: 1180, scale: 1, fontScale: 1 } });
// As in Hermes.
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

jest.requireActual('../../index');
const [App] = registerRootComponent.mock.lastCall;

/** The first round's render starts work of its own. */
async function settle() {
  for (let round = 0; round < 2; round++) await act(() => jest.advanceTimersByTimeAsync(200));
}

async function tap(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function chooseFromMenu(name: string) {
  const anchor = screen.getByRole('button', { name: 'More' }).parent.instance;
  anchor.measureInWindow.mockImplementation((report) => report(700, 20, 44, 44));
  await tap('More');
  await tap(name);
  if (Platform.OS === 'ios') act(screen.UNSAFE_getByType(Modal).props.onDismiss);
  await settle();
}

async function writeStroke() {
  const layout = { width: 820, height: 1000 };
  fireEvent(screen.UNSAFE_getByType(Desk).children[0], 'layout', { nativeEvent: { layout } });
  await settle();
  const [{ handlers }] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  const at = (x) => ({ pointerType: PointerType.STYLUS, changedTouches: [{ id: 0, x, y: 200 }] });
  handlers.onTouchesDown(at(100));
  handlers.onTouchesMove(at(160));
  handlers.onTouchesUp(at(160));
  await settle();
}

async function expectThenLeave(text: string) {
  expect(screen.getByText(text)).toBeOnTheScreen();
  await tap('Back');
}

test('the tablet app starts empty, takes a stroke and shows every screen', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  render(<App />);
  await settle();
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();

  await tap('New note');
  await settle();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await writeStroke();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await tap('Back');
  expect(screen.getByRole('button', { name: /^Options for/ })).toBeOnTheScreen();

  await tap('Search');
  await expectThenLeave('Find it again');
  await tap('Scripture index');
  await expectThenLeave('No passages yet');
  await chooseFromMenu('Backup');
  await expectThenLeave('Export all notes');
  await chooseFromMenu('Trash');
  await expectThenLeave('Trash is empty');
  await chooseFromMenu('Settings');
  await tap('About Jot & Tittle');
  await expectThenLeave('Type and icons');
  await expectThenLeave('Finger drawing');

  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
