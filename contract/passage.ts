import { z } from 'zod';

/** USFM codes of the 66 books, in canon order. */
// biome-ignore format: one row per part of the canon
export const BOOK_CODES = [
  'GEN', 'EXO', 'LEV', 'NUM', 'DEU',
  'JOS', 'JDG', 'RUT', '1SA', '2SA', '1KI', '2KI', '1CH', '2CH', 'EZR', 'NEH', 'EST',
  'JOB', 'PSA', 'PRO', 'ECC', 'SNG',
  'ISA', 'JER', 'LAM', 'EZK', 'DAN',
  'HOS', 'JOL', 'AMO', 'OBA', 'JON', 'MIC', 'NAM', 'HAB', 'ZEP', 'HAG', 'ZEC', 'MAL',
  'MAT', 'MRK', 'LUK', 'JHN', 'ACT',
  'ROM', '1CO', '2CO', 'GAL', 'EPH', 'PHP', 'COL', '1TH', '2TH', '1TI', '2TI', 'TIT', 'PHM',
  'HEB', 'JAS', '1PE', '2PE', '1JN', '2JN', '3JN', 'JUD', 'REV',
] as const;

export type BookCode = (typeof BOOK_CODES)[number];

const writtenNumber = z.int().min(0).max(9999);
const absentOrNumber = writtenNumber.nullable().default(null);

/** A passage as written, which may lie outside the canon. */
export const passageSchema = z.object({
  book: z.enum(BOOK_CODES),
  chapter: writtenNumber,
  verseStart: absentOrNumber,
  /** Set only when the passage ends in another chapter. */
  chapterEnd: absentOrNumber,
  verseEnd: absentOrNumber,
});

export const candidateSchema = passageSchema.extend({ confidence: z.number().min(0).max(1) });

export type Passage = z.infer<typeof passageSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
