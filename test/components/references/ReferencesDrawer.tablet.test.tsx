import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ReferencesDrawer } from '@/components/references/ReferencesDrawer';
import { StoresContext } from '@/hooks/useStores';
import { tabletReferenceAdapters } from '@/services/references/tablet';
import { fixedTextRecognizer } from '../../support/fixedText';
import { openReferences } from '../../support/references';

jest.mock('@/services/recognition/tabletNetwork', () => ({ createTabletNetwork: () => ({}) }));
jest.mock('@/components/search/AlsoInNotes', () => ({ AlsoInNotes: () => null }));
jest.mock('@/components/cleanup/AskAi', () => ({ AskAi: () => null }));

const PATIENT = { timeout: 30_000 };

const tap = (name: string) => act(async () => fireEvent.press(screen.getByLabelText(name)));

async function openDrawer(...texts: string[]) {
  const app = await openReferences({
    ...tabletReferenceAdapters(),
    recognizer: fixedTextRecognizer(),
  });
  const note = await app.openNote(...texts);
  await app.settled();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <StoresContext value={{ ...app.stores, notebook: app.services.notebook }}>
        <NavigationContainer>
          <ReferencesDrawer noteId={note.noteId} onClose={() => {}} />
        </NavigationContainer>
      </StoresContext>
    </SafeAreaInsetsContext>
  );
  await act(app.settled);
  return { ...app, ...note };
}

test("a row opens the Bible app by its scheme, and says when it isn't installed", async () => {
  const { stores } = await openDrawer('John 3:16');
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await tap('Open John 3:16');
  expect(Linking.openURL).toHaveBeenCalledWith('youversion://bible?reference=JHN.3.16');
  expect(stores.toasts.getState().current).toMatchObject({
    message: 'Target app not installed. Choose another in Settings.',
    action: { label: 'Settings' },
  });
  stores.toasts.getState().dismiss();
});

test('a tap on a row points the editor to its ink', async () => {
  const { stores, noteId, pageIds } = await openDrawer('John 3:16', '\nPs 23');
  await tap('Show Psalm 23 on the page');
  const { spot } = stores.spotlight.getState();
  expect(spot).toMatchObject({ noteId, pageId: pageIds[1], box: { y: 44 } });
});

test('an amber row is corrected with a candidate', async () => {
  await openDrawer('Jude 3:5');
  expect(screen.queryByLabelText('Open Jude 3:5')).toBeNull();
  await tap('Review Jude 3:5');
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
  await tap('Jude 1:5');
  await tap('Confirm');
  await waitFor(() => expect(screen.getByText('Corrected')).toBeOnTheScreen(), PATIENT);
  expect(screen.queryByLabelText('Confirm')).toBeNull();
});
