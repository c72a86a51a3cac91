import type { Body } from '@/contract/bodies';
import { byWritingOrder, type Stroke, strokeToBody } from '../ink/stroke';
import type { RecordEdit } from '../merge/edit';
import type { Note, Page } from './note';
import { byPosition } from './pageOrder';

/** Items only in `before` go, items only in `after` come, and items in both are replaced. */
interface Swap<Item> {
  before: readonly Item[];
  after: readonly Item[];
}

export type Change =
  | ({ kind: 'ink'; pageId: string } & Swap<Stroke>)
  | ({ kind: 'pages' } & Swap<Page>)
  | { kind: 'note'; before: Partial<Body<'note'>>; after: Partial<Body<'note'>> };

/** What one gesture or command did: one undo, and one transaction. */
export type Step = readonly Change[];

/** As much of a note as is in memory. */
export interface Contents {
  note: Note | null;
  pages: readonly Page[];
  ink: Readonly<Partial<Record<string, readonly Stroke[]>>>;
}

const idsOf = (items: readonly { id: string }[]) => new Set(items.map(({ id }) => id));

export function removedBy<Item extends { id: string }>({ before, after }: Swap<Item>): Item[] {
  const kept = idsOf(after);
  return before.filter(({ id }) => !kept.has(id));
}

function swap<Item extends { id: string }>(
  items: readonly Item[],
  { before, after }: Swap<Item>
): Item[] {
  const old = idsOf(before);
  const touched = idsOf([...before, ...after]);
  const present = idsOf(items.filter(({ id }) => old.has(id)));
  // Replacing what another tablet has since removed must not bring it back.
  const arriving = after.filter(({ id }) => present.has(id) || !old.has(id));
  return items.filter(({ id }) => !touched.has(id)).concat(arriving);
}

/** Applying a change twice is the same as applying it once. */
export function applyChange({ note, pages, ink }: Contents, change: Change): Contents {
  if (change.kind === 'note') return { note: note && { ...note, ...change.after }, pages, ink };
  if (change.kind === 'pages') return { note, pages: swap(pages, change).sort(byPosition), ink };
  const strokes = ink[change.pageId];
  return {
    note,
    pages,
    ink: strokes ? { ...ink, [change.pageId]: swap(strokes, change).sort(byWritingOrder) } : ink,
  };
}

export function invert(step: Step): Step {
  return step
    .map((change) => ({ ...change, before: change.after, after: change.before }) as Change)
    .reverse();
}

function swapEdits<Item extends { id: string }, Fields>(
  change: Swap<Item>,
  bodyOf: (item: Item) => Fields
) {
  const old = idsOf(change.before);
  return [
    ...removedBy(change).map(({ id }) => ({ id, deleted: true })),
    ...change.after.map((item) => ({
      id: item.id,
      body: bodyOf(item),
      deleted: old.has(item.id) ? undefined : false,
    })),
  ];
}

export function recordEdits(noteId: string, step: Step): RecordEdit[] {
  return step.flatMap((change): RecordEdit[] => {
    if (change.kind === 'note')
      return [{ kind: 'note', id: noteId, parentId: null, body: change.after }];
    if (change.kind === 'ink')
      return swapEdits(change, strokeToBody).map((edit) => ({
        ...edit,
        kind: 'stroke',
        parentId: change.pageId,
      }));
    return swapEdits(change, ({ position }) => ({ position })).map((edit) => ({
      ...edit,
      kind: 'page',
      parentId: noteId,
    }));
  });
}
