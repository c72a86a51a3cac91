import fc from 'fast-check';
import { problemMessage, rangeHint } from '@/components/references/wording';
import { BACKSPACE, draftOf, judgeDraft, pressKey } from '@/lib/references/draft';
import { formatPassage } from '@/lib/scripture/passage';
import { anyPassage } from '../scripture/passages';

const draft = (book, chapter, from = '', to = '') => ({ book, chapter, from, to });

test('any passage comes back from its draft', () => {
  fc.assert(
    fc.property(anyPassage, (passage) => {
      expect(judgeDraft(draftOf(passage))).toEqual({ passage });
    }),
    { seed: 5, numRuns: 500 }
  );
});

test.each([
  [draft('JHN', '3', '36', '4:2'), 'John 3:36-4:2'],
  [draft('JHN', '3', '16', '3:18'), 'John 3:16-18'],
  [draft('MAT', '5', '', '7'), 'Matthew 5-7'],
])('%j names %s', (keyed, text) => {
  expect(formatPassage(judgeDraft(keyed).passage)).toBe(text);
});

test.each([
  [draft('GEN', '51', '99'), 'chapter', 'Genesis has 50 chapters'],
  [draft('JUD', '3', '5'), 'chapter', 'Jude has 1 chapter'],
  [draft('PSA', '23', '7'), 'from', 'Psalm 23 has 6 verses'],
  [draft('JHN', '3', '16', '2'), 'to', 'The passage ends before it starts'],
  [draft('JHN', '3', '36', '22:1'), 'to', 'John has 21 chapters'],
  [draft('JHN', '3', '', '4:2'), 'to', 'Give a verse for both ends, or for neither'],
])('%j is wrong in its %s', (keyed, field, message) => {
  const { passage, fault } = judgeDraft(keyed);
  expect([passage, fault.field, problemMessage(fault.problem)]).toEqual([
    undefined,
    field,
    message,
  ]);
});

test.each([
  [draft(null, ''), 'chapter', 'Choose a book'],
  [draft('GEN', ''), 'from', 'Chapters 1–50'],
  [draft('JHN', '3', '36', '4:'), 'to', 'Verses 1–54 of chapter 4'],
])('%j is only unfinished', (keyed, field, hint) => {
  expect(judgeDraft(keyed)).toEqual({});
  expect(rangeHint(keyed, field)).toBe(hint);
});

test.each([
  ['16', '28', '28'],
  ['16', BACKSPACE, '1'],
  ['', '01234', '123'],
  ['4', '::2:', '4:2'],
  ['', ':', ''],
])('keys turn %j by %j into %j', (text, keys, result) => {
  expect([...keys].reduce((so, key, at) => pressKey(so, key, at === 0), text)).toBe(result);
});
