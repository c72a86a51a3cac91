import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { pointsFromSamples } from '@/lib/ink/points';
import { exportText, importText } from '@/test/support/backup';
import { openCore } from '@/test/support/device';
import { saveNote, scribbles } from '@/test/support/notes';

const manual = readFileSync(join(__dirname, '../../../docs/backup.md'), 'utf8');
const example = (language) => manual.split(`\`\`\`${language}\n`)[1].split('```')[0];

test("the manual's example file imports as it says", async () => {
  const core = await openCore();
  expect(await importText(core, example('json'))).toMatchObject({ added: 1 });
  const [{ points }] = await core.notebook.strokes('p1');
  expect([...points]).toEqual([100, 200, 0.5, 0, 101.5, 199, 0.6, 8].map(Math.fround));
});

test("the manual's code reads exported ink", async () => {
  const core = await openCore();
  const { pageIds } = await saveNote(core, { pages: [scribbles(1)] });
  const [stroke] = await core.notebook.strokes(pageIds[0]);
  const readPoints = runInNewContext(`(${example('js')})`, { atob });
  const samples = readPoints(JSON.parse(await exportText(core)).strokes[0].packedPoints);
  expect([...pointsFromSamples(samples)]).toEqual([...stroke.points]);
});
