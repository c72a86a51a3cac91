import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { RenameSheet } from '@/components/library/RenameSheet';
import { TagSheet } from '@/components/library/TagSheet';
import { passageSchema } from '@/contract/passage';
import { openLibrary } from '@/test/stores/library/openLibrary';
import { mount } from './mount';

configure({ asyncUtilTimeout: 30_000 });

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openNote() {
  const app = await openLibrary();
  app.clock.now = new Date(2026, 4, 3, 12).getTime();
  await app.noteActions.create();
  const [note] = (await app.list()).notes;
  return { app, note, onClose: jest.fn() };
}

describe('Rename', () => {
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Title'), text);

  async function openSheet() {
    const { app, note, onClose } = await openNote();
    const passage = passageSchema.parse({ book: 'ROM', chapter: 8, verseStart: 28 });
    const references = {
      reader: { read() {}, subscribe: () => () => {} },
      firstReference: async (noteId) => ({ noteId, passage }),
    };
    const rename = (title) => app.noteActions.rename(note.id, title);
    mount(
      { ...app, ...references },
      <RenameSheet noteId={note.id} title={note.title} onRename={rename} onClose={onClose} />
    );
    await screen.findByText('Romans 8:28 · May 3, 2026');
    return { app, onClose };
  }

  test('one tap names a note after its first passage and date', async () => {
    const { app, onClose } = await openSheet();
    press(/^Use /);
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await app.titles()).toEqual(['Romans 8:28 · May 3, 2026']);
  });

  test('a title has 1 to 100 characters, whatever their script', async () => {
    const { app, onClose } = await openSheet();
    type('  ');
    press('Save');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    type('𠮷'.repeat(101));
    press('Save');
    expect(screen.getByText(/at most 100 characters/)).toBeOnTheScreen();
    expect(await app.titles()).toEqual(['Untitled']);

    type('𠮷'.repeat(100));
    press('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await app.titles()).toEqual(['𠮷'.repeat(100)]);
  });

  test('neither a failed save nor closing loses the typed title unasked', async () => {
    const { app, onClose } = await openSheet();
    app.disk.full = true;
    type('Ruth');
    press('Save');
    await screen.findByText(/could not be saved/);
    press('Close');
    press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ruth');
    expect(onClose).not.toHaveBeenCalled();

    press('Close');
    press('Discard');
    fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'dismiss');
    expect(onClose).toHaveBeenCalled();
  });
});

test('Done adds the tag still being typed, unless it is too long or cannot be saved', async () => {
  const { app, note, onClose } = await openNote();
  mount(app, <TagSheet note={note} onClose={onClose} />);
  const field = () => screen.getByLabelText('Add a tag');

  fireEvent.changeText(field(), 'x'.repeat(31));
  press('Done');
  expect(screen.getByText(/at most 30 characters/)).toBeOnTheScreen();

  app.disk.full = true;
  fireEvent.changeText(field(), 'Ψαλμοί');
  press('Done');
  await waitFor(() => expect(field()).toHaveDisplayValue('Ψαλμοί'));
  expect(onClose).not.toHaveBeenCalled();

  app.disk.full = false;
  press('Done');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect((await app.list()).tags).toMatchObject([{ name: 'Ψαλμοί' }]);
});
