import type { Ruling } from '@/contract/bodies';
import type { Stroke } from '@/lib/ink/stroke';
import { ALL_NOTES } from '@/lib/library/tags';
import type { Pace } from '@/lib/pace';
import type { Services } from '@/services';
import type { RuledPage } from '@/services/library/thumbnailCache';
import type { RecordChange } from '@/services/records/changes';
import type { CoreStores } from '../core';
import { createJobQueue } from './jobQueue';

/** Paints a page as a data URI. Skia belongs to the views, so they hand this in. */
export type DrawThumbnail = (ruling: Ruling, strokes: Stroke[], pace: Pace) => Promise<string>;

interface Viewer {
  isInView(): boolean;
  show(image: string): void;
}

const URGENCY = { inView: 2, nearView: 1, ahead: 0 };

/** Drawing ahead waits this long after a change, so that it does not race a sync or an import. */
const QUIET_MS = 1000;
const NOTES_PER_STEP = 50;

/** Finds or draws the pictures of pages, those in view first. */
export function createThumbnails({ library, notebook, changes }: Services, core: CoreStores) {
  const cache = library.thumbnails;
  // Apart, so that a stored picture never waits for one being drawn.
  const findInTurn = createJobQueue();
  const drawInTurn = createJobQueue();

  async function currentImage(page: RuledPage, draw: DrawThumbnail, pace: Pace) {
    await pace();
    // The version is read before the ink, so a stroke that lands between them marks this stale.
    const { image, inkVersion, isCurrent } = await cache.find(page);
    if (image && isCurrent) return image;
    const drawn = await draw(page.ruling, await notebook.strokes(page.pageId, pace), pace);
    // On a full disk the picture is still shown.
    await cache.save(page, inkVersion, drawn).catch(() => {});
    return drawn;
  }

  /** Runs `work` now and afresh after each change that matters, until the result is called. */
  function keepDoing(
    work: (pace: Pace) => Promise<void>,
    matters: (change: RecordChange) => boolean
  ) {
    let round = 0;
    function start() {
      const ownRound = ++round;
      const pace = core.createPace();
      // Whether it is abandoned or fails, the page is shown as it was last drawn.
      work(() => (ownRound === round ? pace() : Promise.reject(new Error('Abandoned')))).catch(
        () => {}
      );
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
    watch(page: RuledPage, draw: DrawThumbnail, { isInView, show }: Viewer) {
      const urgency = () => (isInView() ? URGENCY.inView : URGENCY.nearView);
      async function refresh(pace: Pace) {
        const { image, isCurrent } = await findInTurn(urgency, async () => {
          await pace();
          return cache.find(page);
        });
        if (image) show(image);
        if (!isCurrent) show(await drawInTurn(urgency, () => currentImage(page, draw, pace)));
      }
      return keepDoing(refresh, ({ touches }) => touches('stroke', page.pageId));
    },

    /** Draws every note's first page before it is scrolled to, until the result is called. */
    drawAhead(draw: DrawThumbnail) {
      async function drawAll(pace: Pace) {
        await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
        for (let first = 0; ; first += NOTES_PER_STEP) {
          await pace();
          const notes = await library.listing.notes(ALL_NOTES, {
            first,
            end: first + NOTES_PER_STEP,
          });
          if (notes.length === 0) return;
          const pages = notes.flatMap(({ firstPageId: pageId, ruling }) =>
            pageId ? [{ pageId, ruling }] : []
          );
          for (const page of await cache.staleAmong(pages)) {
            await drawInTurn(
              () => URGENCY.ahead,
              () => currentImage(page, draw, pace)
            );
          }
        }
      }
      return keepDoing(
        drawAll,
        ({ touches }) => touches('stroke') || touches('page') || touches('note')
      );
    },
  };
}
