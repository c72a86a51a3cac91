import type { Pace } from '@/lib/pace';
import { chooseReferences } from '@/lib/references/choose';
import type { Reference } from '@/lib/references/reference';
import type { Services } from '@/services';
import type { PageStatus } from '@/services/references/readings';

/** A page whose lines or references have changed in the cache. */
export interface PageUpdate {
  noteId: string;
  pageId: string;
  references: Reference[];
}

const NO_PASSAGE = '[]';

/** The two steps from a page's ink to its references. Each leaves its result in the cache. */
export function createPageWork(services: Services, publish: (update: PageUpdate) => void) {
  const { notebook } = services;
  const { recognizer, readings, verdicts } = services.references;

  async function chooseOn(page: PageStatus, above: string, pace: Pace): Promise<PageStatus> {
    const { noteId, pageId } = page;
    const evidence = {
      strokes: await notebook.strokes(pageId, pace),
      // Lines that are behind the ink may say "3:1" where it now says "3:16".
      lines: page.isRead ? await readings.lines(pageId) : [],
      verdicts: await verdicts.on(pageId),
      above: JSON.parse(above),
    };
    await pace();
    const choice = chooseReferences(evidence);
    const references = choice.references.map((reference) => ({ ...reference, noteId, pageId }));
    const chosen = {
      ...page,
      above: choice.above && above,
      below: choice.below && JSON.stringify(choice.below),
    };
    await readings.saveReferences(chosen, references);
    publish({ noteId, pageId, references });
    return chosen;
  }

  return {
    /**
     * Reads the lines that have changed. If the ink changes meanwhile, the page still counts as
     * unread, and the next reading keeps the lines that still hold.
     */
    async read(page: PageStatus, pace: Pace) {
      const strokes = await notebook.strokes(page.pageId, pace);
      const writing = strokes.filter(({ tool }) => tool === 'pen');
      const lines = await recognizer.readPage(writing, await readings.lines(page.pageId), pace);
      await readings.saveLines(page, lines);
    },

    /** Goes down a note and chooses afresh wherever a page, or the passage above it, has changed. */
    async choose(pages: readonly PageStatus[], isDue: (page: PageStatus) => boolean, pace: Pace) {
      let above = NO_PASSAGE;
      for (const page of pages) {
        const isCurrent = page.isChosen && (page.above ?? above) === above;
        const { below } = isCurrent || !isDue(page) ? page : await chooseOn(page, above, pace);
        // An unread page may name any passage, so the bare verses under it have to wait.
        above = page.isRead ? (below ?? above) : NO_PASSAGE;
      }
    },
  };
}
