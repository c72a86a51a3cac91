import type { BookCode } from '@/contract/passage';

export interface BookSpelling {
  /** In lower case, without the book's number. */
  text: string;
  book: BookCode;
  usage: 'usual' | 'rare' | 'misspelled';
}

const SAMUEL = 'samuel, sam | sa, sm, samual';
const KINGS = 'kings, kgs, ki | kin, king, kg, kngs';
const CHRONICLES = 'chronicles, chron, chr | ch, chro, chrn';
const CORINTHIANS = 'corinthians, cor | co, cori, corr';
const THESSALONIANS = 'thessalonians, thess, thes | th, ths, thesselonions, thesolonians';
const TIMOTHY = 'timothy, tim | ti, tm, timo';
const PETER = 'peter, pet | pe, pt, ptr, pete';
const JOHN = 'john, jn | jhn, joh, jno, jo, jhon';

/** The full name and usual abbreviations, then rare ones and known misspellings. */
const SPELLINGS: Record<BookCode, string> = {
  GEN: 'genesis, gen | ge, gn',
  EXO: 'exodus, exod, ex | exo, exd, exodos, exodous',
  LEV: 'leviticus, lev | le, lv',
  NUM: 'numbers, num | nu, nm, numb',
  DEU: 'deuteronomy, deut, dt | deu, duet, dueteronomy',
  JOS: 'joshua, josh | jos, jsh, jo, joshuah',
  JDG: 'judges, judg, jdg | jdgs, jg, jgs, jud, ju, jd',
  RUT: 'ruth | rut, rth, ru',
  '1SA': SAMUEL,
  '2SA': SAMUEL,
  '1KI': KINGS,
  '2KI': KINGS,
  '1CH': CHRONICLES,
  '2CH': CHRONICLES,
  EZR: 'ezra | ezr, ez',
  NEH: 'nehemiah, neh | ne',
  EST: 'esther, esth, est | ester',
  JOB: 'job | jb, jo',
  PSA: 'psalms, psalm, psa, ps | pss, psm, pslm, psl, psal, pslam, pslams',
  PRO: 'proverbs, prov | pro, prv, pr, pv, provs',
  ECC: 'ecclesiastes, eccles, eccl, ecc | ec, ecl, qoh, qoheleth',
  SNG: `song of solomon, song of songs, song | song of sol, song of sol., songs of solomon,
    song of song, songs, sos, s of s, s of sol, s. of s,
    sng, sg, ss, cant, canticles`,
  ISA: 'isaiah, isa, is | isai, isiah, isaih, isaah, issiah, isiaih, isaiha',
  JER: 'jeremiah, jer | je, jere',
  LAM: 'lamentations, lam | la, lm',
  EZK: 'ezekiel, ezek, eze | ezk, ez, ezekeil',
  DAN: 'daniel, dan | dn, da, danial',
  HOS: 'hosea, hos | ho, hoseah',
  JOL: 'joel | jl, joe, jol, jo',
  AMO: 'amos | amo, am',
  OBA: 'obadiah, obad | oba, obd, ob',
  JON: 'jonah | jon, jnh, jona, jo',
  MIC: 'micah, mic | mi, mica, micha',
  NAM: 'nahum, nah | na, nam',
  HAB: 'habakkuk, hab | ha, habbakuk, habbakkuk',
  ZEP: 'zephaniah, zeph | zep, zp, ze',
  HAG: 'haggai, hag | hg, hagg, ha, hagai, haggi, haggia',
  ZEC: 'zechariah, zech | zec, zc, zach, ze',
  MAL: 'malachi, mal | ml, ma',
  MAT: 'matthew, matt, mat, mt | ma',
  MRK: 'mark, mk | mrk, mar, ma',
  LUK: 'luke, lk | luk, lu',
  JHN: JOHN,
  ACT: 'acts | act, ac',
  ROM: 'romans, rom | ro, rm, roms',
  '1CO': CORINTHIANS,
  '2CO': CORINTHIANS,
  GAL: 'galatians, gal | ga, gallations',
  EPH: 'ephesians, eph | ephs, ephe',
  PHP: 'philippians, phil, php | ph, phi, phill, phillip, phillipians, phillipeans, philipeans',
  COL: 'colossians, col | colo, coll, collosians, collosions',
  '1TH': THESSALONIANS,
  '2TH': THESSALONIANS,
  '1TI': TIMOTHY,
  '2TI': TIMOTHY,
  TIT: 'titus, tit | ti',
  PHM: 'philemon, philem, phlm, phm | ph',
  HEB: 'hebrews, heb | hebr, hebs',
  JAS: 'james, jas | jam, jm, jms',
  '1PE': PETER,
  '2PE': PETER,
  '1JN': JOHN,
  '2JN': JOHN,
  '3JN': JOHN,
  JUD: 'jude | jde, jud, ju, jd',
  REV: 'revelation, revelations, rev | re, rv, revs, apoc',
};

const SHORTEST_CUT = 5;
/** A slip in a shorter name may well make another word. */
const SHORTEST_MISSPELLED = 7;
const VOWELS = [...'aeiou'];

/** People cut a long name short wherever they like. */
const cutsOf = (name: string) =>
  [...name].map((_, length) => name.slice(0, length)).slice(SHORTEST_CUT);

/** A letter dropped, doubled or swapped with the next, or one vowel for another. */
function misspellingsOf(name: string): string[] {
  if (name.length < SHORTEST_MISSPELLED) return [];
  const misspellings = [];
  for (let at = 1; at < name.length; at++) {
    const head = name.slice(0, at);
    const letter = name[at];
    const tail = name.slice(at + 1);
    misspellings.push(head + tail, head + tail.charAt(0) + letter + tail.slice(1));
    for (const other of VOWELS.includes(letter) ? VOWELS : [letter + letter]) {
      misspellings.push(head + other + tail);
    }
  }
  return misspellings;
}

export function spellingsOf(book: BookCode): BookSpelling[] {
  const [usual, rare] = SPELLINGS[book].split(' | ').map((list) => list.split(/,\s+/));
  const [name] = usual[0].split(' ');
  const spellings = new Map<string, BookSpelling>();
  const add = (texts: string[], usage: BookSpelling['usage']) => {
    for (const text of texts) if (!spellings.has(text)) spellings.set(text, { text, book, usage });
  };
  add(usual, 'usual');
  add([...rare, ...cutsOf(name)], 'rare');
  add(misspellingsOf(name), 'misspelled');
  return [...spellings.values()];
}
