import { v5 as uuidFromName } from 'uuid';
import { packPoints } from '@/lib/ink/packing';
import { tagNamed } from '@/lib/library/tags';
import type { RecordEdit } from '@/lib/merge/edit';
import type { CoreServices } from '@/services/core';
import { createRecords } from '@/services/records/records';
import { getRecords } from '@/services/records/rows';
import { SAMPLE_NOTES, type SampleNote } from './notes';
import { writePage } from './writePage';

const NAMESPACE = 'b3a5c0de-41f7-4c58-8e26-7d90a1f4c6e2';
const DAY_MS = 24 * 60 * 60 * 1000;

/** The same in every browser, so that two which load the samples and then sync hold them once. */
const idOf = (...path: (string | number)[]) => uuidFromName(path.join('/'), NAMESPACE);

function editsOf(note: SampleNote, writtenAt: number): RecordEdit[] {
  const { title, ruling } = note;
  const stamp = (later = 0) => new Date(writtenAt + later).toISOString();
  const tags = note.tags.map(tagNamed);
  const body = { title, ruling, tagIds: tags.map(({ id }) => id), createdAt: stamp() };
  const edits: RecordEdit[] = [{ kind: 'note', id: idOf(title), parentId: null, body }];
  for (const { id, ...tag } of tags) edits.push({ kind: 'tag', id, parentId: null, body: tag });
  note.pages.forEach((text, position) => {
    const pageId = idOf(title, position);
    edits.push({ kind: 'page', id: pageId, parentId: idOf(title), body: { position } });
    writePage(text, note).forEach(({ points, ...look }, order) => {
      edits.push({
        kind: 'stroke',
        id: idOf(title, position, order),
        parentId: pageId,
        body: { ...look, createdAt: stamp(order), packedPoints: packPoints(points) },
      });
    });
  });
  return edits;
}

/** Saves each sample note, dated in the past, unless it has been saved before. */
export async function saveSamples({ database, changes, device }: CoreServices) {
  const known = await getRecords(
    database,
    SAMPLE_NOTES.map(({ title }) => idOf(title))
  );
  for (const note of SAMPLE_NOTES.filter(({ title }) => !known.has(idOf(title)))) {
    const writtenAt = device.now() - note.daysAgo * DAY_MS;
    const records = createRecords(database, changes, { ...device, now: () => writtenAt });
    await records.edit(editsOf(note, writtenAt));
  }
}
