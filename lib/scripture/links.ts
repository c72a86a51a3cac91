import type { BookCode, Passage } from '@/contract/passage';
import { bookOrder } from './books';
import { fillTemplate } from './linkTemplate';
import { formatNumbers, tidyPassage } from './passage';

export const BIBLE_TARGETS = ['youVersion', 'logos', 'oliveTree', 'custom'] as const;

export interface BibleApp {
  target: (typeof BIBLE_TARGETS)[number];
  customTemplate: string;
}

/** A browser cannot tell that an app is missing, so it takes a web address where there is one. */
export type LinkKind = 'app' | 'web';

/** Where an app's code is not the lower-case USFM one. */
type CodeExceptions = Partial<Record<BookCode, string>>;

const LOGOS_CODES: CodeExceptions = { SNG: 'sos', JOL: 'joe', NAM: 'nah' };

// biome-ignore format: one row per testament
const OLIVE_TREE_CODES: CodeExceptions = {
  RUT: 'rth', PRO: 'prv', SNG: 'ss', EZK: 'eze', JOL: 'joe', OBA: 'obd', NAM: 'nah',
  MRK: 'mar', JHN: 'jn', JAS: 'jam', JUD: 'jde',
};

/** Logos's abbreviations, in canon order. */
const REF_LY_CODES = `Ge Ex Le Nu Dt Jos Jdg Ru 1Sa 2Sa 1Ki 2Ki 1Ch 2Ch Ezr Ne Es Job Ps Pr Ec So
  Is Je La Eze Da Ho Joe Am Ob Jon Mic Na Hab Zep Hag Zec Mal
  Mt Mk Lk Jn Ac Ro 1Co 2Co Ga Eph Php Col 1Th 2Th 1Ti 2Ti Tit Phm
  Heb Jas 1Pe 2Pe 1Jn 2Jn 3Jn Jude Re`.split(/\s+/);

const dotted = (passage: Passage) => formatNumbers(passage).replace(/:/g, '.');

/** For an app that is not known to take a range. */
const startOf = (passage: Passage): Passage => ({ ...passage, chapterEnd: null, verseEnd: null });

const startPath = (passage: Passage, codes: CodeExceptions) =>
  `${codes[passage.book] ?? passage.book.toLowerCase()}.${dotted(startOf(passage))}`;

function youVersionPath(passage: Passage) {
  const isInOneChapter = tidyPassage(passage).chapterEnd === null;
  return `${passage.book}.${dotted(isInOneChapter ? passage : startOf(passage))}`;
}

/** The link that opens a passage, or null when the custom template is chosen and has a problem. */
export function passageLink(passage: Passage, app: BibleApp, kind: LinkKind): string | null {
  switch (app.target) {
    case 'youVersion':
      return kind === 'app'
        ? `youversion://bible?reference=${youVersionPath(passage)}`
        : `https://www.bible.com/bible/1/${youVersionPath(passage)}`;
    case 'logos':
      return kind === 'app'
        ? `logosref:Bible.${startPath(passage, LOGOS_CODES)}`
        : `https://ref.ly/${REF_LY_CODES[bookOrder(passage.book)]}${dotted(passage)}`;
    case 'oliveTree':
      return `olivetree://bible/${startPath(passage, OLIVE_TREE_CODES)}`;
    case 'custom':
      return fillTemplate(app.customTemplate, passage);
  }
}
