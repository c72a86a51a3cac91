import type { Passage } from '@/contract/passage';
import { bookName } from './books';
import { formatPassage, tidyPassage } from './passage';

export const MAX_TEMPLATE_LENGTH = 2000;

export const PLACEHOLDERS = ['book', 'abbr', 'chapter', 'verse', 'verseEnd', 'ref'] as const;

type Placeholder = (typeof PLACEHOLDERS)[number];

export type TemplateProblem =
  | { kind: 'empty' | 'tooLong' | 'noScheme' | 'noSite' | 'noPlaceholder' }
  | { kind: 'unsafeScheme' | 'unknownPlaceholder'; text: string };

/** The colon of "example.org:8080/" starts a port. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+\/)/i;

/** The scheme and site, which no absent placeholder may take a character from. */
const ORIGIN = /^[^:]*:\/*([^{/?#]*[/?#])?/;

/** These run code, read the device's files or start an arbitrary part of an app. */
const UNSAFE_SCHEME =
  /^(javascript|vbscript|data|blob|file|filesystem|content|intent|about|view-source):/i;

const KNOWN_PLACEHOLDER = new RegExp(`\\{(${PLACEHOLDERS.join('|')})\\}`, 'g');

/** What goes with an absent placeholder: the parameter that it fills, or the mark before it. */
const LEAD_IN = '(?:[&#][\\w-]*=|#v?|%[\\dA-Fa-f]{2}|[-–.:,_/+~ v])?';

/** Why a link template cannot be used, or null when it can. */
export function templateProblem(typed: string): TemplateProblem | null {
  const template = typed.trim();
  if (template === '') return { kind: 'empty' };
  if (template.length > MAX_TEMPLATE_LENGTH) return { kind: 'tooLong' };
  const [unsafe] = UNSAFE_SCHEME.exec(template) ?? [];
  if (unsafe) return { kind: 'unsafeScheme', text: unsafe };
  if (!SCHEME.test(template)) return { kind: 'noScheme' };
  if (/^https?:(?!\/\/[^\s/?#]+([/?#]|$))/i.test(template)) return { kind: 'noSite' };
  if (!template.includes('{')) return { kind: 'noPlaceholder' };
  const [unknown] = /\{\w*\}?|\}/.exec(template.replace(KNOWN_PLACEHOLDER, ' ')) ?? [];
  return unknown ? { kind: 'unknownPlaceholder', text: unknown } : null;
}

/** What each placeholder stands for, before it is encoded. Null where the passage has none. */
function placeholderValues(passage: Passage): Record<Placeholder, string | number | null> {
  const { book, chapter, verseStart, chapterEnd, verseEnd } = tidyPassage(passage);
  return {
    book: bookName(book),
    abbr: book,
    chapter,
    verse: verseStart,
    // Beside {chapter}, a verse of a later chapter would name the wrong passage.
    verseEnd: chapterEnd === null ? verseEnd : null,
    ref: formatPassage(passage),
  };
}

const without = (text: string, name: Placeholder) =>
  text
    .replace(new RegExp(`\\?[\\w-]+=\\{${name}\\}(&?)`), (_, more) => (more ? '?' : ''))
    .replace(new RegExp(`${LEAD_IN}\\{${name}\\}`, 'g'), '');

/** The link to a passage, or null when the template has a problem. */
export function fillTemplate(typed: string, passage: Passage): string | null {
  const template = typed.trim();
  if (templateProblem(template)) return null;
  const values = placeholderValues(passage);
  const [origin = ''] = ORIGIN.exec(template) ?? [];
  const absent = PLACEHOLDERS.filter((name) => values[name] === null);
  const link = (origin + absent.reduceRight(without, template.slice(origin.length)))
    .replace(KNOWN_PLACEHOLDER, (_, name: Placeholder) => encodeURIComponent(values[name] ?? ''))
    .replace(/\s/g, '%20');
  // Android matches schemes in lower case only, and keyboards like to start with a capital.
  return link.replace(SCHEME, (scheme) => scheme.toLowerCase());
}
