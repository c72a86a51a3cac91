import { formatPassage } from '@/lib/scripture/passage';
import { createLibraryServices } from '@/services/library';
import { createSearchServices } from '@/services/search';
import { createSearchStores } from '@/stores/search';
import { FIRST_LIMITS } from '@/stores/search/queries';
import { untilState } from './editor';
import { openReferences, saveTextNote } from './references';

/** "Title", "Title: Romans 8:28", and either with "?" after it for a guess. */
export const hitName = ({ title, passage, isGuess }) =>
  `${title}${passage ? `: ${formatPassage(passage)}` : ''}${isGuess ? '?' : ''}`;

export async function answerOf(query, question = query.getState().question) {
  await query.getState().ask(question);
  if (query.getState().status === 'failed') throw new Error('The query failed');
  return query.getState().answer;
}

/** The real search services and stores. It takes what `openReferences` does. */
export async function openSearch(...options) {
  const opened = await openReferences(...options);
  const services = {
    ...opened.services,
    library: createLibraryServices(opened.services),
    search: createSearchServices(opened.services),
  };
  const stores = {
    ...opened.stores,
    ...createSearchStores(services, opened.stores, opened.stores),
  };
  const query = stores.openSearch();

  async function caughtUp() {
    await stores.backgroundReading.getState().catchUp();
    await untilState(stores.backgroundReading, ({ status }) => status !== 'reading');
  }

  const search = async (text, limits = FIRST_LIMITS) =>
    (await answerOf(query, { text, limits })).groups;

  return {
    ...opened,
    services,
    stores,
    caughtUp,
    search,
    index: (place = {}) => answerOf(stores.openScriptureIndex(place)),

    /** Saves a note with a page for each text, and waits until it has been read. */
    async write(title: string, ...texts: string[]) {
      const note = await saveTextNote(services, texts, { title });
      await caughtUp();
      return note;
    },

    /** The names of the hits in each group that has any. */
    async find(text: string) {
      const groups = Object.entries(await search(text)).filter(([, { items }]) => items.length > 0);
      return Object.fromEntries(groups.map(([group, { items }]) => [group, items.map(hitName)]));
    },
  };
}
