import type { Progress } from '../progress';
import type { Entry } from './catalog';
import { readContents } from './contents';
import { createDocumentReader } from './documentReader';
import type { DocumentListener } from './tokenReader';

export interface ByteSource {
  size: number;
  /** Fewer bytes than asked for only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Read and handed on at a time. */
const BLOCK_BYTES = 1024 * 1024;
/** Parsed without a pause. */
const CHUNK_BYTES = 64 * 1024;
const MAX_BATCH_ENTRIES = 2000;

/**
 * Hands a backup's live records to `take` in batches, each page before what is written on it.
 * It may throw `InvalidBackup` at any point, so nothing counts until it has returned.
 */
export async function readBackup(
  file: ByteSource,
  progress: Progress,
  take: (entries: Entry[]) => Promise<void>
) {
  const waiting: Entry[] = [];

  async function handOn() {
    while (waiting.length > 0) await take(waiting.splice(0, MAX_BATCH_ENTRIES));
  }

  async function scan(listener: DocumentListener) {
    const document = createDocumentReader(listener);
    for (let offset = 0; offset < file.size; offset += BLOCK_BYTES) {
      const block = await file.read(offset, BLOCK_BYTES);
      for (let at = 0; at < block.length; at += CHUNK_BYTES) {
        await progress((offset + at) / file.size);
        document.write(block.subarray(at, at + CHUNK_BYTES));
      }
      await handOn();
    }
    document.end();
  }

  await readContents(scan, (entry) => waiting.push(entry));
  await handOn();
  await progress(1);
}
