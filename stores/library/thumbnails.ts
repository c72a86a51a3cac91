import type { Ruling } from '@/contract/bodies';
import type { Stroke } from '@/lib/ink/stroke';
import { ALL_NOTES } from '@/lib/library/tags';
import type { Pace } from '@/lib/pace';
import type { Services } from '@/services';
import type { RuledPage } from '@/services/library/thumbnailCache';
import type { RecordChange } from '@/services/records/changes';
import type { CoreStores } from '../core';
import { batched } from './batched';
import { createJobQueue } from './jobQueue';

/** Paints a page as a data URI. Skia belongs to the views, so they hand this in. */
export type DrawThumbnail = (ruling: Ruling, strokes: Stroke[], pace: Pace) => Promise<string>;

interface Viewer {
  isInView(): boolean;
  show(image: string): void;
}

interface Errand {
  isWanted(): boolean;
  /** Rejects once the errand is no longer wanted. */
  pace: Pace;
}

/** Drawing ahead waits this long after a change, so that it does not race a sync or an import. */
const QUIET_MS = 1000;
const NOTES_PER_STEP = 50;
/** A commit costs more than a drawing, so those made within this time share one. */
const SAVE_AFTER_MS = 500;

const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Pages in view, then those near it, then those that nobody is waiting for. */
const urgencyFor = (viewer?: Viewer) => () => (viewer ? Number(viewer.isInView()) : -1);

/** Finds or draws the pictures of pages. */
export function createThumbnails({ library, notebook, changes }: Services, core: CoreStores) {
  const cache = library.thumbnails;
  const drawInTurn = createJobQueue();
  const save = batched(cache.save, () => pause(SAVE_AFTER_MS));
  const find = batched((asked: { page: RuledPage; errand: Errand }[]) =>
    cache.find(asked.filter(({ errand }) => errand.isWanted()).map(({ page }) => page))
  );

  async function refresh(page: RuledPage, draw: DrawThumbnail, errand: Errand, viewer?: Viewer) {
    const { pageId, ruling } = page;
    const batch = await find({ page, errand });
    const found = batch.find((row) => row.pageId === pageId && row.ruling === ruling);
    if (found?.image) viewer?.show(found.image);
    if (!found || found.isCurrent) return;

    const image = await drawInTurn(urgencyFor(viewer), async () => {
      await errand.pace();
      return draw(ruling, await notebook.strokes(pageId, errand.pace), errand.pace);
    });
    viewer?.show(image);
    // The version was read before the ink, so a stroke that landed between them leaves this stale.
    // A picture that a full disk refuses is only drawn again.
    save({ ...page, inkVersion: found.inkVersion, image }).catch(() => {});
  }

  async function refreshFirstPages(draw: DrawThumbnail, errand: Errand) {
    await pause(QUIET_MS);
    for (let first = 0; errand.isWanted(); first += NOTES_PER_STEP) {
      const notes = await library.listing.notes(ALL_NOTES, { first, end: first + NOTES_PER_STEP });
      if (notes.length === 0) return;
      const pages = notes.flatMap(({ firstPageId: pageId, ruling }) =>
        pageId ? [{ pageId, ruling }] : []
      );
      for (const page of await cache.staleAmong(pages)) {
        await errand.pace();
        await refresh(page, draw, errand);
      }
    }
  }

  /** Runs `work` now and afresh after each change that matters, until the result is called. */
  function keepDoing(
    work: (errand: Errand) => Promise<void>,
    matters: (change: RecordChange) => boolean = () => true
  ) {
    let round = 0;
    function start() {
      const ownRound = ++round;
      const isWanted = () => ownRound === round;
      const giveWay = core.createPace();
      const pace = () => (isWanted() ? giveWay() : Promise.reject(new Error('Abandoned')));
      // Whether it is abandoned or fails, the page is shown as it was last drawn.
      work({ isWanted, pace }).catch(() => {});
    }
    start();
    const unsubscribe = changes.subscribe((change) => matters(change) && start());
    return () => {
      round++;
      unsubscribe();
    };
  }

  return {
    /** Shows the page's picture and keeps it up to date, until the result is called. */
    watch: (page: RuledPage, draw: DrawThumbnail, viewer: Viewer) =>
      keepDoing(
        (errand) => refresh(page, draw, errand, viewer),
        ({ touches }) => touches('stroke', page.pageId)
      ),

    /** Draws every note's first page before it is scrolled to, until the result is called. */
    drawAhead: (draw: DrawThumbnail) => keepDoing((errand) => refreshFirstPages(draw, errand)),
  };
}
