import { BACKUP_LISTS, FORMAT_VERSION } from '@/contract/backup';
import type { SyncRecord } from '@/contract/record';
import type { Progress } from '../progress';
import { type StrokeRow, smallItems, strokeItem } from './exportItems';

interface Notebook {
  exportedAt: string;
  /** Every undeleted record but the strokes, as of one moment. */
  records: SyncRecord[];
  strokesOf(pageId: string): Promise<StrokeRow[]>;
}

/** Text is handed on in pieces of about this length. */
const PIECE_LENGTH = 1024 * 1024;

/**
 * Writes one item a line. A record that this release cannot read would spoil the whole file, so it
 * is counted in `leftOut` instead.
 */
export async function writeBackup(
  { exportedAt, records, strokesOf }: Notebook,
  progress: Progress,
  write: (text: string) => void
) {
  const items = await smallItems(records, () => progress(0));
  let { leftOut } = items;
  let text = `{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`;
  let separator = '';

  function add(item: object) {
    text += `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
    if (text.length < PIECE_LENGTH) return;
    write(text);
    text = '';
  }

  async function addStrokes() {
    for (const [index, page] of items.pages.entries()) {
      const done = index / items.pages.length;
      await progress(done);
      for (const row of await strokesOf(page.id)) {
        const item = strokeItem(row, page.id);
        if (item) add(item);
        else leftOut++;
        await progress(done);
      }
    }
  }

  for (const list of BACKUP_LISTS) {
    text += `,\n"${list}":[`;
    separator = '';
    if (list === 'strokes') await addStrokes();
    else items[list].forEach(add);
    text += '\n]';
  }
  write(`${text}}\n`);
  return { leftOut };
}
