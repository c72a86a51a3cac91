export const WRITTEN = '2026-03-01T10:00:00.000Z';

const stroke = (id, pageId, more = {}) => ({
  id,
  pageId,
  tool: 'pen',
  shapeKind: null,
  color: '#1F2321',
  width: 2.5,
  opacity: 1,
  points: [
    { x: 100, y: 200.5, pressure: 0.4, t: 1_772_359_200_000 },
    { x: 110.2, y: 204, pressure: 0.6, t: 1_772_359_200_008 },
    { x: 130, y: 190, pressure: 0.5, t: 1_772_359_200_017 },
  ],
  createdAt: WRITTEN,
  deletedAt: null,
  ...more,
});

const reference = (id, status, source) => ({
  id,
  noteId: 'sermon',
  pageId: 'first',
  strokeIds: ['word'],
  bbox: { x: 100, y: 190, w: 30, h: 14 },
  rawText: 'Jude 3:5',
  book: 'JUD',
  chapter: 1,
  verseStart: 5,
  verseEnd: null,
  confidence: 0.6,
  status,
  source,
  candidates: [{ book: 'JUD', chapter: 1, verseStart: 5, verseEnd: null, confidence: 0.6 }],
});

const note = (id, title, more) => ({
  id,
  title,
  tagIds: [],
  ruling: 'wide',
  createdAt: '2026-03-01T11:00:00+02:00',
  updatedAt: '2026-03-01T10:00:00Z',
  deletedAt: null,
  ...more,
});

const page = (id, noteId) => ({ id, noteId, width: 1024, height: 1366, updatedAt: WRITTEN });

/** A backup as another program would write it: plain points, no revisions, and tombstones. */
export const plainBackup = () => ({
  formatVersion: 1,
  exportedAt: WRITTEN,
  notes: [
    note('sermon', 'Ἰούδας, “kept” 🙏', { tagIds: ['tag 1'], pageOrder: ['second', 'first'] }),
    note('class', 'Class', { tagIds: ['tag 2'], pageOrder: ['only'] }),
    note('binned', 'Binned', { pageOrder: ['gone'], deletedAt: WRITTEN }),
  ],
  pages: [
    page('first', 'sermon'),
    page('second', 'sermon'),
    page('only', 'class'),
    page('gone', 'binned'),
  ],
  strokes: [
    stroke('word', 'first'),
    stroke('mark', 'first', { tool: 'highlighter', color: '#F5EB4B', opacity: 0.35 }),
    stroke('erased', 'first', { deletedAt: WRITTEN }),
    stroke('line', 'second'),
    stroke('binned-ink', 'gone'),
  ],
  tags: [
    { id: 'tag 1', name: 'Psalms', color: '#3F9168' },
    { id: 'tag 2', name: 'psalms', color: '#3F9168' },
  ],
  references: [
    reference('read', 'confirmed', 'device'),
    reference('unclear', 'ambiguous', 'device'),
    reference('corrected', 'corrected', 'user'),
    reference('dismissed', 'dismissed', 'device'),
    reference('asked', 'confirmed', 'ai'),
  ],
});

/** Its text, after `change` has had its way with it. */
export function plainText(change = (_backup) => {}) {
  const backup = plainBackup();
  change(backup);
  return JSON.stringify(backup);
}

export const allRows = ({ sqlite }) => sqlite.prepare('SELECT * FROM records ORDER BY id').all();
