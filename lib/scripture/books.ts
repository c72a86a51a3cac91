import { BOOK_CODES, type BookCode } from '@/contract/passage';

export type Testament = 'old' | 'new';

export interface Book {
  code: BookCode;
  name: string;
  /** Fits a small tile. */
  shortName: string;
  testament: Testament;
}

const NAMES: Record<BookCode, [name: string, shortName: string]> = {
  GEN: ['Genesis', 'Gen'],
  EXO: ['Exodus', 'Exod'],
  LEV: ['Leviticus', 'Lev'],
  NUM: ['Numbers', 'Num'],
  DEU: ['Deuteronomy', 'Deut'],
  JOS: ['Joshua', 'Josh'],
  JDG: ['Judges', 'Judg'],
  RUT: ['Ruth', 'Ruth'],
  '1SA': ['1 Samuel', '1 Sam'],
  '2SA': ['2 Samuel', '2 Sam'],
  '1KI': ['1 Kings', '1 Kgs'],
  '2KI': ['2 Kings', '2 Kgs'],
  '1CH': ['1 Chronicles', '1 Chr'],
  '2CH': ['2 Chronicles', '2 Chr'],
  EZR: ['Ezra', 'Ezra'],
  NEH: ['Nehemiah', 'Neh'],
  EST: ['Esther', 'Esth'],
  JOB: ['Job', 'Job'],
  PSA: ['Psalms', 'Ps'],
  PRO: ['Proverbs', 'Prov'],
  ECC: ['Ecclesiastes', 'Eccl'],
  SNG: ['Song of Songs', 'Song'],
  ISA: ['Isaiah', 'Isa'],
  JER: ['Jeremiah', 'Jer'],
  LAM: ['Lamentations', 'Lam'],
  EZK: ['Ezekiel', 'Ezek'],
  DAN: ['Daniel', 'Dan'],
  HOS: ['Hosea', 'Hos'],
  JOL: ['Joel', 'Joel'],
  AMO: ['Amos', 'Amos'],
  OBA: ['Obadiah', 'Obad'],
  JON: ['Jonah', 'Jonah'],
  MIC: ['Micah', 'Mic'],
  NAM: ['Nahum', 'Nah'],
  HAB: ['Habakkuk', 'Hab'],
  ZEP: ['Zephaniah', 'Zeph'],
  HAG: ['Haggai', 'Hag'],
  ZEC: ['Zechariah', 'Zech'],
  MAL: ['Malachi', 'Mal'],
  MAT: ['Matthew', 'Matt'],
  MRK: ['Mark', 'Mark'],
  LUK: ['Luke', 'Luke'],
  JHN: ['John', 'John'],
  ACT: ['Acts', 'Acts'],
  ROM: ['Romans', 'Rom'],
  '1CO': ['1 Corinthians', '1 Cor'],
  '2CO': ['2 Corinthians', '2 Cor'],
  GAL: ['Galatians', 'Gal'],
  EPH: ['Ephesians', 'Eph'],
  PHP: ['Philippians', 'Phil'],
  COL: ['Colossians', 'Col'],
  '1TH': ['1 Thessalonians', '1 Thess'],
  '2TH': ['2 Thessalonians', '2 Thess'],
  '1TI': ['1 Timothy', '1 Tim'],
  '2TI': ['2 Timothy', '2 Tim'],
  TIT: ['Titus', 'Titus'],
  PHM: ['Philemon', 'Phlm'],
  HEB: ['Hebrews', 'Heb'],
  JAS: ['James', 'Jas'],
  '1PE': ['1 Peter', '1 Pet'],
  '2PE': ['2 Peter', '2 Pet'],
  '1JN': ['1 John', '1 John'],
  '2JN': ['2 John', '2 John'],
  '3JN': ['3 John', '3 John'],
  JUD: ['Jude', 'Jude'],
  REV: ['Revelation', 'Rev'],
};

/** A book's place in the canon, from 0. */
export const bookOrder = (code: BookCode) => BOOK_CODES.indexOf(code);

/** The 66 books, in canon order. */
export const BOOKS: readonly Book[] = BOOK_CODES.map((code, order) => {
  const [name, shortName] = NAMES[code];
  return { code, name, shortName, testament: order < bookOrder('MAT') ? 'old' : 'new' };
});

export const bookName = (code: BookCode) => NAMES[code][0];
