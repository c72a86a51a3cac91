import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCases } from '@/scripts/readCases';

const folder = mkdtempSync(path.join(tmpdir(), 'cases-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  const file = path.join(folder, 'cases.jsonl');
  writeFileSync(file, content);
  return readCases(file);
}

test('a byte order mark, Windows line ends, blank lines and pressures are accepted', () => {
  expect(read('\ufeff{"id":"a","text":""}\r\n\r\n{"id":2,"strokes":[[[1,2,0.5]]]}')).toEqual([
    { id: 'a', text: '' },
    { id: 2, strokes: [[[1, 2, 0.5]]] },
  ]);
});

test.each([
  ['{"id":"a"', 'line 2: not JSON'],
  ['{"id":"a"}', 'line 2: Expected "strokes" or "text"'],
  ['{"text":"John 3"}', 'line 2: id: Expected a string or a number'],
  ['{"id":"a","strokes":[[[1,"2"]]]}', 'line 2: strokes[0][0][1]:'],
  ['{"id":"a","strokes":[[[1,1e30]]]}', 'line 2: strokes[0][0][1]: Too big'],
])('%s is refused with its line and cause', (line, message) => {
  expect(() => read(`{"id":"ok","text":""}\n${line}`)).toThrow(message);
});
