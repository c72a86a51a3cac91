import { randomUUID } from 'node:crypto';
import { boxOfPoints } from '@/lib/ink/box';
import { pointsFromSamples } from '@/lib/ink/points';
import { strokeToBody } from '@/lib/ink/stroke';

let written = Date.UTC(2026, 0, 1);

/** A pen stroke through `[x, y]` points, written after all those made before it. */
export function strokeThrough(path, overrides = {}) {
  const points = pointsFromSamples(
    path.map(([x, y, pressure], i) => ({ x, y, pressure, t: i * 8 }))
  );
  return {
    id: randomUUID(),
    tool: 'pen',
    shapeKind: null,
    color: '#1F2321',
    width: 2.5,
    opacity: 1,
    createdAt: new Date(written++).toISOString(),
    points,
    box: boxOfPoints(points),
    ...overrides,
  };
}

/** Rows of looping scribbles that fill a page, 100 points each. 350 make a dense page. */
export function scribbles(count = 350, seed = 0) {
  const across = Math.ceil(Math.sqrt(count * 0.6));
  const width = 900 / across;
  const height = 1200 / Math.ceil(count / across);
  return Array.from({ length: count }, (_, n) =>
    Array.from({ length: 100 }, (_, i) => {
      const turn = i / (4 + ((n + seed) % 3)) + n + seed;
      return [
        70 + width * ((n % across) + i / 130 + Math.cos(turn) / 9),
        90 + height * (Math.floor(n / across) + Math.sin(turn) * (0.2 + Math.sin(i / 17 + n) / 10)),
        0.5 + Math.sin(turn / 2) / 4,
      ];
    })
  );
}

/** Saves a note whose `pages` are lists of `[x, y]` paths. */
export async function saveNote(
  { records },
  { title = 'Untitled', ruling = 'medium', tagIds = [], pages = [[]] } = {}
) {
  const noteId = randomUUID();
  const pageIds = pages.map(() => randomUUID());
  const createdAt = new Date(written++).toISOString();
  await records.edit([
    { kind: 'note', id: noteId, parentId: null, body: { title, ruling, tagIds, createdAt } },
  ]);
  for (const [position, pageId] of pageIds.entries()) {
    const strokes = pages[position].map((path) => strokeThrough(path));
    await records.edit([
      { kind: 'page', id: pageId, parentId: noteId, body: { position } },
      ...strokes.map((stroke) => ({
        kind: 'stroke',
        id: stroke.id,
        parentId: pageId,
        body: strokeToBody(stroke),
      })),
    ]);
  }
  return { noteId, pageIds };
}
