import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScriptureIndexScreen } from '@/app/ScriptureIndexScreen';
import { SearchScreen } from '@/app/SearchScreen';
import { ROW } from '../../support/fixedText';
import { openSearch } from '../../support/search';
import { mount } from '../library/mount';

const Stack = createNativeStackNavigator();
const Editor = () => null;

const labelled = (name) => screen.findByLabelText(name, {}, { timeout: 30_000 });

async function tap(name) {
  const control = await labelled(name);
  await act(async () => fireEvent.press(control));
}

async function show(component) {
  const { write, stores, services } = await openSearch();
  const { noteId, pageIds } = await write('Hope', 'Psalm 23', 'Rom 8:28\nprovidence');
  const navigation = createNavigationContainerRef();
  mount(
    { ...stores, notebook: services.notebook },
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Shown" component={component} />
      <Stack.Screen name="Editor" component={Editor} />
    </Stack.Navigator>,
    navigation
  );
  return function expectOpenedAt(y: number) {
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Editor', params: { noteId } });
    expect(stores.spotlight.getState().spot).toMatchObject({ pageId: pageIds[1], box: { y } });
  };
}

test('a search result opens its note at the word', async () => {
  const expectOpenedAt = await show(SearchScreen);
  fireEvent.changeText(await labelled('Search notes'), 'provid');
  await tap(/^Hope,/);
  expectOpenedAt(ROW);
});

test('the index leads from a book, through a chapter, to the ink', async () => {
  const expectOpenedAt = await show(ScriptureIndexScreen);
  await tap('Romans, 1 mention');
  await tap('Romans 8, 1 mention');
  await labelled('All chapters');
  await tap(/^Hope, Romans 8:28,/);
  expectOpenedAt(0);
});
