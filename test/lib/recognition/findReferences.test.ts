import { findReferences } from '@/lib/recognition/findReferences';
import { typedLines } from '@/scripts/typedLines';
import { passage } from '../scripture/passages';
import { describeChips } from './chips';

const chipsOf = (...inputs) => describeChips(findReferences(...inputs).references);
const lastOf = (text) => findReferences(typedLines(text)).last;

/** Puts each line of text at an x and y of its own. */
const laidOut = (...placed) =>
  typedLines(placed.map(([text]) => text).join('\n')).map((line, index) => {
    const [, x, y] = placed[index];
    return { ...line, box: { ...line.box, x, y }, continues: false };
  });

test('a bare verse follows the last passage of earlier pages, across pages that have none', () => {
  const { last } = findReferences(typedLines('no reference here'), lastOf('Rom 5\nLuke 15'));
  expect(chipsOf(typedLines('v. 20'), last)).toBe('Luke 15:20');
});

test('a bare verse under a doubtful passage on an earlier page is amber', () => {
  expect(chipsOf(typedLines('v. 16'), lastOf('Timothy 3'))).toBe('?1 Timothy 3:16');
});

test('a bare verse follows a correction, which takes the place of the reading', () => {
  const lines = typedLines('Timothy 3\nv. 16');
  const settled = [{ strokeIds: lines[0].strokeIds.slice(-1), passage: passage('2TI', 3) }];
  expect(chipsOf(lines, [], settled)).toBe('2 Timothy 3:16');
});

test('a bare verse follows a passage linked to ink that read as prose', () => {
  const lines = typedLines('Rom 5\nthe prodigal\nv. 20');
  const settled = [{ strokeIds: lines[1].strokeIds, passage: passage('LUK', 15) }];
  expect(chipsOf(lines, [], settled)).toBe('Romans 5 | Luke 15:20');
});

test('a bare verse skips a dismissed reference', () => {
  const lines = typedLines('Luke 15\nMark 4\nv. 20');
  const settled = [{ strokeIds: lines[1].strokeIds, passage: null }];
  expect(chipsOf(lines, [], settled)).toBe('Luke 15 | Luke 15:20');
});

test('a verse in the left margin belongs to the passage beside it, not to an earlier page', () => {
  const lines = laidOut(['v. 20', 10, 300], ['Luke 15', 200, 100], ['Rom 5', 200, 600]);
  expect(chipsOf(lines, lastOf('John 3'))).toBe('Luke 15:20 | Luke 15 | Romans 5');
});

test('a verse stays with its own column', () => {
  const lines = laidOut(['Rom 5', 50, 200], ['Luke 15', 600, 100], ['v. 20', 600, 300]);
  expect(chipsOf(lines)).toBe('Romans 5 | Luke 15 | Luke 15:20');
});

test('a verse that follows one passage and lies under another offers both', () => {
  const lines = laidOut(['Luke 15', 50, 100], ['Rom 5', 50, 900], ['v. 20', 800, 150]);
  const { status, candidates } = findReferences(lines).references[2];
  expect(status).toBe('ambiguous');
  expect(candidates).toMatchObject([passage('LUK', 15, 20), passage('ROM', 5, 20)]);
});

test('each item of a list owns its own ink', () => {
  const { references } = findReferences(typedLines('see Col 3:1-4, 12; 4:2 too'));
  expect(references.map(({ rawText }) => rawText)).toEqual(['Col 3:1-4', '12', '4:2']);
  expect(references.map(({ strokeIds }) => strokeIds.length)).toEqual([8, 2, 3]);
});

test('a wrapped reference owns its ink on both lines, and only joins lines of one block', () => {
  const [upper, lower] = typedLines('see Romans\n8:28 again');
  const [{ strokeIds }] = findReferences([upper, lower]).references;
  expect(strokeIds).toEqual([...upper.strokeIds.slice(3), ...lower.strokeIds.slice(0, 4)]);
  expect(chipsOf([upper, { ...lower, continues: false }])).toBe('');
});

test('lines give the same references after a trip through JSON', () => {
  const lines = typedLines('Jud 1:5 and Luke\n15:11\nv. 20');
  expect(findReferences(JSON.parse(JSON.stringify(lines)))).toEqual(findReferences(lines));
});
