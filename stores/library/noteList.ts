import { createStore } from 'zustand/vanilla';
import type { Span } from '@/lib/library/grid';
import { ALL_NOTES, type Tag } from '@/lib/library/tags';
import type { Services } from '@/services';
import type { ListedNote } from '@/services/library/listing';
import { createLiveView, type LiveView, type LoadStatus } from './liveView';

/** Notes held on each side of those on screen. More are read once half of these are used up. */
const SPARE_NOTES = 60;

/** Enough for any window, until the grid has said what it needs. */
const TOP: Span = { first: 0, end: 20 };

interface NoteList extends LiveView {
  status: LoadStatus;
  /** The tags that live notes use. */
  tags: Tag[];
  /** The tag whose notes are listed, which stays chosen when its last note goes. */
  filter: Tag | null;
  /** How many notes there are, and how many of them pass the filter. */
  total: number;
  count: number;
  /** The stretch of the list around the screen, which starts at `first`. */
  notes: ListedNote[];
  first: number;
  /** Rises each time that the list should be shown from its top again. */
  showing: number;
  /** Makes the next load start from the top, under this filter. */
  startOver(tag: Tag | null): void;
  filterBy(tag: Tag | null): void;
  /** Says which notes the screen needs. */
  reach(span: Span): void;
}

export function createNoteList({ library: { listing }, changes }: Services) {
  let chosen: Tag | null = null;
  let needed = TOP;
  let showing = 0;

  return createStore<NoteList>()((set, get) => {
    async function load() {
      const asked = showing;
      const span = {
        first: Math.max(0, needed.first - SPARE_NOTES),
        end: needed.end + SPARE_NOTES,
      };
      const tagId = chosen?.id ?? ALL_NOTES;
      const [{ tags, counts }, notes] = await Promise.all([
        listing.filters(),
        listing.notes(tagId, span),
      ]);
      if (asked !== showing) return;
      const total = counts.get(ALL_NOTES) ?? 0;
      if (total === 0) chosen = null;
      const count = counts.get(tagId) ?? 0;
      set({
        status: 'ready',
        tags,
        filter: chosen,
        total,
        count,
        notes,
        first: span.first,
        showing,
      });
    }

    // Even while hidden, so that going back from the first note never flashes "No notes yet".
    changes.subscribe(({ touches }) => {
      const { status, total, reload } = get();
      if (status === 'ready' && total === 0 && touches('note')) reload();
    });

    return {
      ...createLiveView(changes, () => load().catch(() => set({ status: 'failed' }))),
      status: 'loading',
      tags: [],
      filter: null,
      total: 0,
      count: 0,
      notes: [],
      first: 0,
      showing,

      startOver(tag) {
        chosen = tag;
        needed = TOP;
        showing++;
      },

      filterBy(tag) {
        get().startOver(tag);
        get().reload();
      },

      reach(span) {
        needed = span;
        const { first, notes, count, reload } = get();
        const from = Math.max(0, span.first - SPARE_NOTES / 2);
        const to = Math.min(count, span.end + SPARE_NOTES / 2);
        if (from < first || to > first + notes.length) reload();
      },
    };
  });
}
