import type { Pace } from '@/lib/pace';
import { findMentions } from '@/lib/scripture/mentions';
import { type PlaceReading, poolReadings, scaleReadings } from '@/lib/scripture/place';
import type { InkMention } from '../reading';
import { searchBeam } from './beam';
import { boxOfStrokes, type PlacedStroke, reachOf, strokesWithin } from './lineInk';
import { notesLanguage } from './notesLanguage';
import { kindOf } from './prose';
import type { Step } from './steps';

const BEAM_WIDTH = 32;
const FAINTEST_DIGIT = 0.02;
const FAINTEST_TRANSCRIPT = 0.002;
const MAX_READINGS = 6;

/** What the transcripts make of one stretch of ink, as the likeliest of them marks it out. */
interface Poll {
  rawText: string;
  strokes: PlacedStroke[];
  votes: PlaceReading[];
}

const mayHoldDigit = ({ guesses }: Step) =>
  guesses.some(({ char, chance }) => chance > FAINTEST_DIGIT && kindOf(char) === 'digit');

/**
 * Finds the references of a line. Each likely transcript is parsed as text and votes, with its
 * share, for what it finds. `isVouchedFor` says that the writer calls this ink a reference.
 */
export async function readMentions(
  steps: readonly Step[],
  lineStrokes: readonly PlacedStroke[],
  pace: Pace,
  isVouchedFor = false
): Promise<InkMention[]> {
  if (!isVouchedFor && !steps.some(mayHoldDigit)) return [];
  const polls: Poll[] = [];
  for (const transcript of await searchBeam(steps, notesLanguage(isVouchedFor), BEAM_WIDTH, pace)) {
    if (!isVouchedFor && transcript.share < FAINTEST_TRANSCRIPT) break;
    await pace();
    const voted = new Set<Poll>();
    for (const { start, end, readings } of findMentions(transcript.text, isVouchedFor)) {
      const strokes = strokesWithin(lineStrokes, reachOf(transcript, start, end));
      if (strokes.length === 0) continue;
      let poll = polls.find((open) => open.strokes.some((stroke) => strokes.includes(stroke)));
      if (!poll) {
        poll = { rawText: transcript.text.slice(start, end), strokes, votes: [] };
        polls.push(poll);
      }
      if (!voted.has(poll)) poll.votes.push(...scaleReadings(readings, transcript.share));
      voted.add(poll);
    }
  }
  return polls.map(({ rawText, strokes, votes }) => ({
    readings: poolReadings(votes).slice(0, MAX_READINGS),
    rawText,
    strokeIds: strokes.map(({ id }) => id),
    box: boxOfStrokes(strokes),
  }));
}
