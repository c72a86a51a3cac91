import { boxOfStrokes } from '@/lib/ink/stroke';
import type { Pace } from '@/lib/pace';
import { findMentions } from '@/lib/scripture/mentions';
import { type PlaceReading, poolReadings, scaleReadings } from '@/lib/scripture/place';
import type { InkMention } from '../reading';
import { searchBeam } from './beam';
import { cutBetween, type PlacedStroke } from './lineInk';
import { notesLanguage } from './notesLanguage';
import { isDigit, loosen, type Step, settle } from './steps';
import { rank, type Transcript } from './transcript';

const BEAM_WIDTH = 40;
/** How many steps from a digit a reference may reach. */
const REACH = { before: 70, after: 8 };
const FAINTEST_DIGIT = 0.005;
const FAINTEST_TRANSCRIPT = 0.002;
const UNCLOSED_BRACKET_WEIGHT = 0.1;
const MAX_READINGS = 6;

/** What the transcripts make of one stretch of ink, as the likeliest of them marks it out. */
interface Poll {
  rawText: string;
  strokes: PlacedStroke[];
  votes: PlaceReading[];
}

const mayHoldDigit = ({ guesses }: Step) =>
  guesses.some((guess) => guess.chance > FAINTEST_DIGIT && isDigit(guess));

/** Searches hardest where a book's name may stand, and not at all far from every digit. */
function focus(step: Step, digitSteps: number[]): Step {
  const isWithin = (from: number, to: number) => digitSteps.some((at) => at >= from && at <= to);
  if (isWithin(step.at + 1, step.at + REACH.before)) return loosen(step);
  return isWithin(step.at - REACH.after, step.at) ? step : settle(step);
}

/** A bracket looks much like a 1, and is best told from it by its partner. */
const weighBrackets = (transcript: Transcript): Transcript =>
  /\([^)]*$/.test(transcript.text)
    ? { ...transcript, share: transcript.share * UNCLOSED_BRACKET_WEIGHT }
    : transcript;

function strokesOf(
  { text, steps }: Transcript,
  start: number,
  end: number,
  strokes: readonly PlacedStroke[]
) {
  const before = text.slice(0, start).trimEnd().length - 1;
  const after = text.length - text.slice(end).trimStart().length;
  return strokes.slice(
    cutBetween(strokes, steps[before], steps[start]),
    cutBetween(strokes, steps[end - 1], steps[after])
  );
}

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
  const digitSteps = steps.filter(mayHoldDigit).map(({ at }) => at);
  if (digitSteps.length === 0 && !isVouchedFor) return [];
  const focused = steps.map((step) => (isVouchedFor ? loosen(step) : focus(step, digitSteps)));
  const transcripts = await searchBeam(focused, notesLanguage(isVouchedFor), BEAM_WIDTH, pace);
  const polls: Poll[] = [];
  for (const transcript of rank(transcripts.map(weighBrackets))) {
    if (!isVouchedFor && transcript.share < FAINTEST_TRANSCRIPT) break;
    await pace();
    const voted = new Set<Poll>();
    for (const { start, end, readings } of findMentions(transcript.text, isVouchedFor)) {
      const strokes = strokesOf(transcript, start, end, lineStrokes);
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
