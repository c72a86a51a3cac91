import { BACKUP_LISTS, type BackupList, FORMAT_VERSION } from '@/contract/backup';
import { createCatalog, type Entry } from './catalog';
import { InvalidBackup } from './InvalidBackup';
import { parseItem } from './items';
import type { DocumentListener } from './tokenReader';

const listNamed = (key: string) => BACKUP_LISTS.find((list) => list === key);

/** The recognizer's own readings are made again from the ink. */
const isMachineReading = ({ status, source }: Record<string, unknown>) =>
  status === 'ambiguous' || (status === 'confirmed' && source === 'device');

/**
 * Turns the members of a backup into entries, each page before what is written on it. `scan` reads
 * the whole file; strokes that come before their notes or pages need a second scan.
 */
export async function readContents(
  scan: (listener: DocumentListener) => Promise<void>,
  emit: (entry: Entry) => void
) {
  const catalog = createCatalog();
  const counts = new Map<BackupList, number>();
  let versioned = false;
  let inkRead = false;
  /** A bad item is not the cause if the file turns out to be foreign or newer. */
  let suspicion: unknown;

  function readItem(list: BackupList, value: unknown) {
    const number = (counts.get(list) ?? 0) + 1;
    counts.set(list, number);
    const fields: Record<string, unknown> = Object(value);
    if (typeof fields.deletedAt === 'string' && fields.deletedAt) {
      if (list === 'notes' || list === 'pages') catalog.addDeleted(fields.id);
    } else if (list === 'strokes') {
      const entry = catalog.strokeEntry(parseItem(list, value, number));
      if (entry) emit(entry);
    } else if (list !== 'references' || !isMachineReading(fields)) {
      catalog.add(list, parseItem(list, value, number));
    }
  }

  function beginInk() {
    inkRead = true;
    catalog.pageEntries().forEach(emit);
  }

  function attempt(read: () => void) {
    if (suspicion) return;
    try {
      read();
    } catch (error) {
      if (versioned) throw error;
      suspicion = error;
    }
  }

  await scan({
    field(key, value) {
      if (key !== 'formatVersion') return;
      if (value !== FORMAT_VERSION) {
        const newer = typeof value === 'number' && value > FORMAT_VERSION;
        throw new InvalidBackup({ code: newer ? 'newer' : 'unknownVersion' });
      }
      if (suspicion) throw suspicion;
      versioned = true;
    },
    list(key) {
      const list = listNamed(key);
      if (!list) return;
      attempt(() => {
        if (counts.has(list)) throw new InvalidBackup({ code: 'listRepeated', list });
        counts.set(list, 0);
        if (list === 'strokes' && counts.has('notes') && counts.has('pages')) beginInk();
      });
    },
    item(key, value) {
      const list = listNamed(key);
      if (list && (list !== 'strokes' || inkRead)) attempt(() => readItem(list, value));
    },
  });

  if (!versioned) throw new InvalidBackup({ code: 'foreign' });
  const missing = BACKUP_LISTS.find((list) => !counts.has(list));
  if (missing) throw new InvalidBackup({ code: 'listMissing', list: missing });
  if (!inkRead) {
    beginInk();
    await scan({ item: (key, value) => key === 'strokes' && readItem(key, value) });
  }
  catalog.noteAndTagEntries().forEach(emit);
  catalog.referenceEntries().forEach(emit);
}
