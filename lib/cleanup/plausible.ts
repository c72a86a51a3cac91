import type { Passage } from '@/contract/passage';
import type { PageReference } from '../references/reference';
import { isInCanon } from '../scripture/canon';
import { nearMisses } from '../scripture/nearMisses';
import { formatNumbers, samePassage } from '../scripture/passage';
import { parsePassage } from '../scripture/typed';

const LOOKALIKE_DIGITS = ['17', '27', '49', '79', '35', '38', '56', '58', '06', '08', '09'];

const digitsOf = (passage: Passage) => [...formatNumbers(passage).replace(/\D/g, '')];

/** The same digits, bar one look-alike. A colon may have been missed, so punctuation is ignored. */
function looksLike(a: Passage, b: Passage): boolean {
  const [these, those] = [digitsOf(a), digitsOf(b)];
  const slips = these.flatMap((digit, i) =>
    digit === those[i] ? [] : [digit, those[i]].sort().join('')
  );
  return (
    these.length === those.length &&
    slips.length <= 1 &&
    slips.every((pair) => LOOKALIKE_DIGITS.includes(pair))
  );
}

/** The passage that a model's answer names, provided that it exists and the ink could say it. */
export function plausibleReading(
  answer: string,
  { passage: written, candidates }: Pick<PageReference, 'passage' | 'candidates'>
): Passage | null {
  const passage = parsePassage(answer);
  if (!passage) return null;
  // What the writer may have meant by a passage that does not exist is for the writer to say.
  const mendings = isInCanon(written) ? [] : nearMisses(written);
  const readings = [
    written,
    ...candidates.filter((one) => !mendings.some((mended) => samePassage(one, mended))),
  ];
  const isPlausible =
    readings.some((reading) => samePassage(reading, passage)) ||
    (readings.some(({ book }) => book === passage.book) && looksLike(written, passage));
  return isPlausible ? passage : null;
}
