/** Breaks, control characters and halves of surrogate pairs, as pasted text may hold. */
const BLANKS = /[\s\p{Cc}\p{Cs}]+/gu;

/** A title or tag name as it is stored: one line, single spaces, composed accents. */
export const tidyText = (text: string) => text.replace(BLANKS, ' ').trim().normalize('NFC');

/** Equal for texts that differ only in case. Going by way of capitals joins "ß" with "ss". */
export const foldCase = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFC');

/** How many characters `text` is over `limit` once tidied. Every script gets the same room. */
export const excessOver = (limit: number, text: string) =>
  Math.max(0, [...tidyText(text)].length - limit);
