import { BOOK_CODES, type BookCode, type Passage } from '@/contract/passage';
import { bookName } from './books';
import { chapterCount, isInCanon, verseCount } from './canon';
import { formatNumbers, tidyPassage } from './passage';
import { parsePassage } from './typed';

/** "John" for 1 John, and "1 Kings" for 2 Kings. */
function namesakes(book: BookCode): BookCode[] {
  const bareName = (code: BookCode) => bookName(code).replace(/^\d /, '');
  return BOOK_CODES.filter((other) => other !== book && bareName(other) === bareName(book));
}

/** "John 316" for John 3:16, and "Ps 119:105-12" for verses 105 to 112. */
function rewritings(numbers: string): string[] {
  return [
    numbers.replace(/^(\d)(\d+)(?=$|-)/, '$1:$2'),
    numbers.replace(/^(\d\d)(\d)(?=$|-)/, '$1:$2'),
    numbers.replace(/^(\d+)-/, '$1:'),
    numbers.replace(/(\d+)-(\d+)$/, (_, from, to) => `${from}-${from.slice(0, -to.length)}${to}`),
    numbers.replace(/^(\d+:\d+)-(\d+:\d+)$/, '$2-$1'),
    numbers.replace(/(\d+)-(\d+)$/, '$2-$1'),
    numbers.replace(/^(\d+):(\d+)$/, '$2:$1'),
  ].filter((rewritten) => rewritten !== numbers);
}

/** What the writer of a passage outside the canon may have meant, likeliest first. */
export function nearMisses(written: Passage): Passage[] {
  const { book, chapter, verseEnd } = written;
  const start = { ...written, chapterEnd: null, verseEnd: null };
  return [
    ...(chapterCount(book) === 1 ? [{ ...written, chapter: 1 }] : []),
    ...namesakes(book).map((namesake) => ({ ...written, book: namesake })),
    ...rewritings(formatNumbers(written)).flatMap(
      (numbers) => parsePassage(`${bookName(book)} ${numbers}`) ?? []
    ),
    ...(verseEnd === null ? [] : [{ ...start, verseEnd: verseCount(book, chapter) }]),
    start,
    { ...start, verseStart: null },
    { ...written, chapter: chapterCount(book) },
  ]
    .map(tidyPassage)
    .filter(isInCanon);
}
