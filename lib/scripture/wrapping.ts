import { endsInLabel, pointsToScripture } from './context/opening';
import { DOUBTFUL, REFUTED, SURE } from './context/verdict';
import { findMentions, type Mention } from './mentions';
import { scaleReadings } from './place';

const ENDS_IN_ORDINAL = /(^|[ (])([123]|i{1,3}|1st|2nd|3rd|first|second|third)$/;
const ENDS_WITHIN_NAME = /\bsong( of)?$/;
const ENDS_IN_JOINT = /(\d[ab]? ?([-–:;,&]| and)|\b(vv?|vs|verses?|ch|chapter)\.?)$/;
const LAST_NAME = /([123] )?[a-z.]+$/;
const STARTS_LIST_ITEM = /^\d+[.)]( |$)/;
const STARTS_WITH_VERSE = /^\d+ ?([:.]|v\D*) ?\d/;
const STARTS_WITH_ROUND_TIME = /^(1[0-2]|\d):(15|30|45)( |$)/;

/** Judges whether a reference may run from the end of one lower-case line into the next. */
function judgeSeam(upper: string, lower: string): number {
  const ordinal = ENDS_IN_ORDINAL.exec(upper);
  if (ordinal && /^[a-z]/.test(lower)) {
    const before = upper.slice(0, ordinal.index + ordinal[1].length);
    if (!lower.startsWith('j')) return lower.startsWith('v') ? REFUTED : SURE;
    if (endsInLabel(before)) return REFUTED;
    return pointsToScripture(before) ? SURE : DOUBTFUL;
  }
  if (ENDS_WITHIN_NAME.test(upper) && /^(of|so)/.test(lower)) return SURE;
  if (/\d$/.test(upper)) return /^[-–:]\d/.test(lower) ? SURE : REFUTED;
  if (/^ch[a-z]*\.? ?\d/.test(lower)) return SURE;
  if (!/^\d/.test(lower) || /\d\.$/.test(upper)) return REFUTED;
  if (STARTS_LIST_ITEM.test(lower) && !/\([^)]*$/.test(upper)) return REFUTED;
  if (ENDS_IN_JOINT.test(upper) || pointsToScripture(upper.replace(LAST_NAME, ''))) return SURE;
  return STARTS_WITH_VERSE.test(lower) && !STARTS_WITH_ROUND_TIME.test(lower) ? SURE : DOUBTFUL;
}

/**
 * The references that only show when a line is read on from the line above. Their positions are
 * in the two lines joined by a space.
 */
export function findWrappedMentions(upper: string, lower: string): Mention[] {
  const belief = judgeSeam(upper.toLowerCase(), lower.toLowerCase());
  if (belief === REFUTED) return [];
  const seam = upper.length + 1;
  const alone = findMentions(lower);
  if (/^\d/.test(lower) && alone[0]?.start === 0) return [];
  return findMentions(`${upper} ${lower}`).flatMap(({ start, end, readings }) => {
    const rival = alone.find((mention) => mention.end + seam === end);
    if (end <= seam || (rival && rival.start + seam === start)) return [];
    const rest = belief === SURE ? [] : scaleReadings(rival?.readings ?? [], SURE - belief);
    return { start, end, readings: [...scaleReadings(readings, belief), ...rest] };
  });
}
