import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { exportBackup } from '@/services/exports/exportBackup';
import { mergeImport, stageImport } from '@/services/exports/importBackup';
import { sourceOf } from '@/test/support/backup';
import { denseNotes, writeBackupFile } from '@/test/support/backupFile';
import { openCore } from '@/test/support/device';

setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc');

test('150 full pages go in and come out again within a quarter of their size', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'backup-'));
  await writeBackupFile(join(folder, 'full.json'), denseNotes(15, 10));
  const file = sourceOf(readFileSync(join(folder, 'full.json')));
  rmSync(folder, { recursive: true });
  const core = await openCore();

  const heaps = [];
  let sampledAt = -1;
  function sampleHeap(done) {
    if (Math.abs(done - sampledAt) < 0.45) return;
    sampledAt = done;
    collect();
    heaps.push(process.memoryUsage().heapUsed);
  }

  let strokes = 0;
  await mergeImport(core, await stageImport(core, file, sampleHeap), sampleHeap);
  await exportBackup(core, sampleHeap, (text) => {
    strokes += text.split('"packedPoints"').length - 1;
  });
  expect(strokes).toBe(150 * 350);
  expect(heaps).toHaveLength(9);
  expect(Math.max(...heaps) - heaps[0]).toBeLessThan(file.size / 4);
}, 180_000);
