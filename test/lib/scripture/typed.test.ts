import { bcv_parser as Oracle } from 'bible-passage-reference-parser/cjs/en_bcv_parser.js';
import fc from 'fast-check';
import { BOOKS, bookOrder } from '@/lib/scripture/books';
import { verseCount } from '@/lib/scripture/canon';
import { findMentions } from '@/lib/scripture/mentions';
import { formatNumbers, formatPassage } from '@/lib/scripture/passage';
import { parseBooks, parsePassage, parsePassages } from '@/lib/scripture/typed';
import { anyPassage } from './passages';

const oracle = new Oracle().set_options({
  versification_system: 'nlt',
  testaments: 'on',
  osis_compaction_strategy: 'bcv',
  consecutive_combination_strategy: 'separate',
  sequence_combination_strategy: 'separate',
});
const OSIS_NAMES = BOOKS.map(({ name }) => oracle.parse(`${name} 1:1`).osis().split('.')[0]);

function osisOf({ book, chapter, verseStart, chapterEnd, verseEnd }) {
  const name = OSIS_NAMES[bookOrder(book)];
  const last = chapterEnd ?? chapter;
  const ends = [
    `${name}.${chapter}.${verseStart ?? 1}`,
    `${name}.${last}.${verseEnd ?? verseStart ?? verseCount(book, last)}`,
  ];
  return [...new Set(ends)].join('-');
}

function expectOracleToAgree(text) {
  const expected = oracle.parse(text).osis();
  expect(expected).not.toBe('');
  expect(parsePassages(text).map(osisOf).join()).toBe(expected);
}

const RUNS = { seed: 7, numRuns: 500 };

test('a formatted passage parses back to itself', () => {
  fc.assert(
    fc.property(anyPassage, (passage) => {
      expect(parsePassage(formatPassage(passage))).toEqual(passage);
    }),
    RUNS
  );
});

test('names, ordinals, case and punctuation read as an independent parser reads them', () => {
  const restyle = fc.subarray([
    (text) => text.replace(/^\d/, (digit) => 'I'.repeat(Number(digit))),
    (text) => text.replace(/^(\d) /, '$1'),
    (text) => text.replaceAll(':', '.'),
    (text) => text.replace('-', ' – '),
    (text) => text.replace(/ (?=\d)/, '. '),
    (text) => text.toUpperCase(),
    (text) => `see (${text}) again`,
  ]);
  fc.assert(
    fc.property(
      anyPassage,
      fc.constantFrom('name', 'shortName'),
      restyle,
      (passage, form, styles) => {
        const plain = `${BOOKS[bookOrder(passage.book)][form]} ${formatNumbers(passage)}`;
        expectOracleToAgree(styles.reduce((text, style) => style(text), plain));
      }
    ),
    RUNS
  );
});

test('lists read as an independent parser reads them', () => {
  const number = fc.integer({ min: 1, max: 15 });
  const item = fc.oneof(
    fc.tuple(fc.constantFrom(', ', ',', ' & ', ' and '), number),
    fc.tuple(fc.constantFrom('; ', ', '), number, fc.constant(':'), number),
    fc.tuple(fc.constant(', '), number, fc.constant('-17'))
  );
  fc.assert(
    fc.property(fc.array(item, { maxLength: 5 }), (items) => {
      expectOracleToAgree(`Luke 2:3${items.flat().join('')}`);
    }),
    RUNS
  );
});

test('any text gives mentions in order, apart, and with confidences that are shares', () => {
  const piece = fc.constantFrom(...'John|1|2|16|0|Jud|v.|ch|is| | |:|-|,|;|.|a|ff|İ|😀'.split('|'));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 24, size: 'max' }), (pieces) => {
      let taken = 0;
      for (const { start, end, readings } of findMentions(`Rom ${pieces.join('')}`)) {
        expect(start).toBeGreaterThanOrEqual(taken);
        expect(end).toBeGreaterThan(start);
        expect(readings.reduce((sum, { confidence }) => sum + confidence, 0)).toBeLessThan(1.001);
        taken = end;
      }
    }),
    RUNS
  );
});

test.each([
  ['rom 8', ['Romans 8']],
  ['is 53', ['Isaiah 53']],
  ['john 3 16', ['John 3:16']],
  ['jud 1:5', ['Judges 1:5', 'Jude 1:5']],
  ['Jude 3:5', []],
  ['grace', []],
])('typing "%s" finds %j', (text, passages) => {
  expect(parsePassages(text).map(formatPassage)).toEqual(passages);
});

test.each(['Timothy 3:16', 'Jude 3:5', 'Rom 3:23; 6:23', ''])(
  '"%s" is not one plain passage',
  (text) => {
    expect(parsePassage(text)).toBeNull();
  }
);

test.each([
  ['Romans', ['ROM']],
  ['1 jn ', ['1JN']],
  ['timothy', ['1TI', '2TI']],
  ['see john', []],
])('the name "%s" means %j', (name, books) => {
  expect(parseBooks(name)).toEqual(books);
});
