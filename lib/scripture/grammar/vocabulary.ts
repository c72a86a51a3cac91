import { BOOK_CODES } from '@/contract/passage';
import { type BookSpelling, spellingsOf } from './bookSpellings';
import { COUNT_LABELS, type Label, TIME_LABELS } from './labels';
import { Trie, type TrieEntry } from './trie';

/** What stands between two numbers. */
export interface Joint {
  /** Chapter from verse, a range, more of the same, or another chapter. */
  mark: ':' | '-' | ',' | ';';
  /** It only counts when both a chapter and a verse follow. */
  needsVerse?: boolean;
  /** It only counts after a number that must be a chapter. */
  needsChapter?: boolean;
  isDoubtful?: boolean;
}

type Meaning =
  | { kind: 'ordinal'; ordinal: string }
  | { kind: 'book'; spelling: BookSpelling }
  | { kind: 'verseWord' | 'chapterWord' | 'verseBridge' | 'versePart' | 'noPart' }
  | { kind: 'label'; label: Label }
  | { kind: 'bridge'; needsVerse?: boolean }
  | { kind: 'joint'; joint: Joint };

/** `weight` is how often it is written, where the usual way weighs 1. */
export type Token = Meaning & { weight: number };

type Entries = TrieEntry<Token>[];

const VERSE_WORDS = ['v', 'v.', 'vv', 'vv.', 'vs', 'vs.', 'verse', 'verses'];
const RARE_VERSE_WORDS = ['vss', 'vss.', 'ver', 'ver.', 'vrs', 'vrs.', 'v:'];
const CHAPTER_WORDS = [
  'ch',
  'ch.',
  'chs',
  'chs.',
  'chp',
  'chpt',
  'chap',
  'chap.',
  'chapter',
  'chapters',
];
const SPACE_OR_NOT = ['', ' '];

/** Every way to take one piece from each list in turn. */
const combine = (...lists: string[][]) =>
  lists.reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)));

const spaced = (...marks: string[]) => combine(SPACE_OR_NOT, marks, SPACE_OR_NOT);

function spell(spellings: string[], weight: number, meaning: Meaning): Entries {
  const token = { ...meaning, weight };
  return spellings.map((spelling) => [spelling, token]);
}

function ordinal(digit: string, roman: string, ...words: string[]): Entries {
  const meaning = { kind: 'ordinal', ordinal: digit } as const;
  return [
    ...spell([`${digit} `], 1, meaning),
    ...spell([`${roman} `], 0.6, meaning),
    ...spell([digit], 0.4, meaning),
    ...spell([roman, ...combine(words, SPACE_OR_NOT)], 0.2, meaning),
  ];
}

const openings = (): Entries => [
  ...spell([''], 1, { kind: 'ordinal', ordinal: '' }),
  ...ordinal('1', 'i', '1st', 'first'),
  ...ordinal('2', 'ii', '2nd', 'second'),
  ...ordinal('3', 'iii', '3rd', 'third'),
  ...spell(combine(VERSE_WORDS, SPACE_OR_NOT), 0.3, { kind: 'verseWord' }),
  ...spell(combine(RARE_VERSE_WORDS, SPACE_OR_NOT), 0.03, { kind: 'verseWord' }),
  ...spell(combine(CHAPTER_WORDS, SPACE_OR_NOT), 0.03, { kind: 'chapterWord' }),
];

/** The empty label lets a time of day follow any word. */
const labels = (): Entries => [
  ...spell(COUNT_LABELS, 2, { kind: 'label', label: 'count' }),
  ...spell(['', ...TIME_LABELS], 2, { kind: 'label', label: 'time' }),
];

const USAGE_WEIGHT = { usual: 1, rare: 0.03, misspelled: 0.003 };

const books = (): Entries =>
  BOOK_CODES.flatMap(spellingsOf).map((spelling) => [
    spelling.text,
    { kind: 'book', spelling, weight: USAGE_WEIGHT[spelling.usage] },
  ]);

/** From a book's name to its first number. */
const bridges = (): Entries => [
  ...spell([' ', '. '], 1, { kind: 'bridge' }),
  ...spell(['', '.', ' . '], 0.2, { kind: 'bridge' }),
  ...spell([...spaced(':', '-'), ', '], 0.01, { kind: 'bridge', needsVerse: true }),
  ...spell(combine([' ', '. ', ', '], CHAPTER_WORDS, SPACE_OR_NOT), 0.1, { kind: 'bridge' }),
  ...spell(combine([' ', '. ', ', '], VERSE_WORDS, SPACE_OR_NOT), 0.05, { kind: 'verseBridge' }),
];

const verseParts = (): Entries => [
  ...spell([''], 1, { kind: 'noPart' }),
  ...spell(['a', 'b', 'ff', 'ff.', ' ff', ' ff.'], 0.1, { kind: 'versePart' }),
  ...spell(['c', 'f', 'f.'], 0.005, { kind: 'versePart' }),
];

function joints(): Entries {
  const join = (spellings: string[], weight: number, joint: Joint) =>
    spell(spellings, weight, { kind: 'joint', joint });
  const verseWords = combine(['', ' ', ', '], [...VERSE_WORDS, ...RARE_VERSE_WORDS], SPACE_OR_NOT);
  return [
    ...join(spaced(':'), 1, { mark: ':' }),
    ...join(['.'], 0.2, { mark: ':' }),
    ...join(['. ', ' .', ' . '], 0.05, { mark: ':' }),
    ...join(verseWords, 0.05, { mark: ':', needsChapter: true }),
    ...join([',', ';'], 0.03, { mark: ':', needsChapter: true, isDoubtful: true }),
    ...join([' '], 0.01, { mark: ':', needsChapter: true, isDoubtful: true }),
    ...join(spaced('-'), 0.6, { mark: '-' }),
    ...join([...spaced('--', '~'), ' to ', ' thru ', ' through '], 0.03, { mark: '-' }),
    ...join(spaced(','), 0.15, { mark: ',' }),
    ...join([...spaced('&', '+'), ' and ', ', and ', ', & '], 0.05, { mark: ',' }),
    ...join(spaced(';'), 0.15, { mark: ';' }),
    ...join([' ', ...spaced('/')], 0.02, { mark: ';', needsVerse: true }),
  ];
}

type Vocabulary = Record<
  'opening' | 'label' | 'book' | 'bridge' | 'versePart' | 'joint',
  Trie<Token>
>;

let built: Vocabulary | undefined;

/** The spellings of each part of a reference. Built on first use, to keep start-up quick. */
export function vocabulary(): Vocabulary {
  built ??= {
    opening: new Trie(openings()),
    label: new Trie(labels()),
    book: new Trie(books()),
    bridge: new Trie(bridges()),
    versePart: new Trie(verseParts()),
    joint: new Trie(joints()),
  };
  return built;
}
