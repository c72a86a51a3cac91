import { exportBackup } from '@/services/exports/exportBackup';
import { mergeImport, stageImport } from '@/services/exports/importBackup';

const unwatched = () => {};

/** A file in memory, from its text or bytes. */
export function sourceOf(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

export async function exportText(core) {
  const pieces = [];
  await exportBackup(core, unwatched, (text) => pieces.push(text));
  return pieces.join('');
}

/** Imports and merges at once. Resolves to `{ added, updated, skipped }`. */
export async function importText(core, content: string | Uint8Array) {
  return mergeImport(core, await stageImport(core, sourceOf(content), unwatched), unwatched);
}
