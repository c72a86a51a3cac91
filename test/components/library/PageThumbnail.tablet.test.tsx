import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { Image, View } from 'react-native';
import { PageThumbnail } from '@/components/library/PageThumbnail';
import { openLibrary } from '@/test/stores/library/openLibrary';
import { writeOn } from '@/test/stores/library/records';
import { saveNote, scribbles } from '@/test/support/notes';
import { mount } from './mount';

configure({ asyncUtilTimeout: 30_000 });

const Stack = createNativeStackNavigator();

const picture = () => screen.UNSAFE_getByType(Image).props.source.uri;

test('a thumbnail does no work behind the editor, and catches up on coming back', async () => {
  const app = await openLibrary();
  const [pageId] = (await saveNote(app, { pages: [scribbles(2)] })).pageIds;
  const navigation = createNavigationContainerRef();
  mount(
    app,
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Notes">
        {() => <PageThumbnail pageId={pageId} ruling="wide" width={222} />}
      </Stack.Screen>
      <Stack.Screen name="Editor" component={View} />
    </Stack.Navigator>,
    navigation
  );
  const before = await waitFor(picture);
  expect(before).toMatch(/^data:image\/jpeg;base64,\/9j\//);

  act(() => navigation.navigate('Editor'));
  const finds = jest.spyOn(app.library.thumbnails, 'find');
  await writeOn(app, pageId);
  await app.device.nextTurn();
  expect(finds).not.toHaveBeenCalled();

  act(() => navigation.goBack());
  await waitFor(() => expect(picture()).not.toBe(before));
});
