import { parsePassage } from '@/lib/scripture/typed';
import { openReferences } from '../../support/references';

const passage = parsePassage('Romans 8:28');

function takeToast({ toasts }) {
  const { current, dismiss } = toasts.getState();
  dismiss();
  return current?.message;
}

test('opens YouVersion at first, and after a restart whatever was chosen', async () => {
  const first = await openReferences();
  await first.stores.startup.getState().open();
  await first.stores.openPassage(passage);
  expect(first.links.opened).toEqual(['youversion://bible?reference=ROM.8.28']);

  first.stores.bibleApp.setState({ target: 'logos' });
  const second = await openReferences(undefined, first.services);
  await second.stores.startup.getState().open();
  await second.stores.openPassage(passage);
  expect(second.links.opened).toEqual(['logosref:Bible.rom.8.28']);
});

test('says so when no app takes the link', async () => {
  const { stores, links } = await openReferences();
  links.open = () => Promise.reject(new Error('No activity found'));
  await stores.openPassage(passage);
  expect(takeToast(stores)).toBe('Target app not installed. Choose another in Settings.');
});

test('opens nothing through a template that has a problem', async () => {
  const { stores, links } = await openReferences();
  stores.bibleApp.setState({ target: 'custom', customTemplate: 'javascript:alert({verse})' });
  await stores.openPassage(passage);
  expect(links.opened).toEqual([]);
  expect(takeToast(stores)).toContain('Finish it in Settings');
});
