/** The class that stands between characters, and between the two halves of a doubled one. */
export const BLANK = 0;

/** What each of the network's classes reads as. Every dash is "-", and every round bullet "•". */
export const ALPHABET: readonly string[] = [
  '',
  ...' 0123456789',
  ...'abcdefghijklmnopqrstuvwxyz',
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  ...'.,:;-\'"!?()[]/&+=*#%$@<>•',
];

export const CLASS_OF: ReadonlyMap<string, number> = new Map(
  ALPHABET.map((character, index) => [character, index])
);
