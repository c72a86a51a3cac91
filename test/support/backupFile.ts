import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { writeBackup } from '@/lib/backup/writeBackup';
import { strokeToBody } from '@/lib/ink/stroke';
import { tagNamed } from '@/lib/library/tags';
import { scribbles, strokeThrough } from './notes';

const NEWEST = Date.UTC(2026, 5, 1);
const DAY_MS = 24 * 60 * 60 * 1000;

/** `count` notes, "Note 1" onwards, each with `pages` pages of `strokes` scribbles. */
export function denseNotes(count: number, pages = 1, strokes = 350) {
  const inks = [0, 1, 2].map((seed) => scribbles(strokes, seed));
  return Array.from({ length: count }, (_, note) => ({
    title: `Note ${note + 1}`,
    pages: Array.from({ length: pages }, (_, page) => inks[(note + page) % inks.length]),
  }));
}

/**
 * Writes a backup of `{ title, ruling, tags, pages }` notes, the first being the newest. A page is
 * a list of `[x, y]` paths or of strokes. Resolves to each note's `{ noteId, pageIds }`.
 */
export async function writeBackupFile(file: string, notes) {
  const records = new Map();
  const inkOfPage = new Map();
  const record = (kind, id, parentId, updatedAt, body) => ({
    id,
    kind,
    parentId,
    generation: 0,
    updatedAt,
    rev: randomUUID(),
    body: JSON.stringify(body),
  });
  const add = (kind, id, ...rest) => records.set(id, record(kind, id, ...rest)) && id;

  const written = notes.map(
    ({ title = 'Untitled', ruling = 'medium', tags = [], pages = [[]] }, age) => {
      const createdAt = new Date(NEWEST - age * DAY_MS).toISOString();
      const tagIds = tags
        .map(tagNamed)
        .map(({ id, ...tag }) => add('tag', id, null, createdAt, tag));
      const noteId = add('note', randomUUID(), null, createdAt, {
        title,
        tagIds,
        ruling,
        createdAt,
      });
      const pageIds = pages.map((ink, position) => {
        const pageId = add('page', randomUUID(), noteId, createdAt, { position });
        inkOfPage.set(pageId, ink);
        return pageId;
      });
      return { noteId, pageIds };
    }
  );

  // Pages often share their ink, which is then packed only once.
  const packed = new Map();
  const pack = (path) => strokeToBody(Array.isArray(path) ? strokeThrough(path) : path);
  async function strokesOf(pageId) {
    const ink = inkOfPage.get(pageId);
    if (!packed.has(ink)) packed.set(ink, ink.map(pack));
    const { updatedAt } = records.get(pageId);
    return packed.get(ink).map((body) => record('stroke', randomUUID(), pageId, updatedAt, body));
  }

  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, '');
  await writeBackup(
    { exportedAt: new Date(NEWEST).toISOString(), records: [...records.values()], strokesOf },
    () => {},
    (text) => appendFileSync(file, text)
  );
  return written;
}
