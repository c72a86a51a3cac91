import { strokeToBody } from '@/lib/ink/stroke';
import { strokeThrough } from '@/test/support/notes';

/** A record as another tablet would send it. */
export const pulled = (kind, id, body, overrides = {}) => ({
  id,
  kind,
  parentId: null,
  generation: 0,
  updatedAt: '2026-01-01T00:00:00.000Z',
  rev: 'a',
  deletedAt: null,
  inkSeen: null,
  body,
  ...overrides,
});

export function writeOn({ records }, pageId) {
  const stroke = strokeThrough([[100, 100]]);
  const edit = { kind: 'stroke', id: stroke.id, parentId: pageId, body: strokeToBody(stroke) };
  return records.edit([edit], 'editor');
}
