import { pointsFromSamples, type Trace } from '@/lib/ink/points';
import { type Pace, unpaced } from '@/lib/pace';
import { placeStrokes } from '@/lib/recognition/decoder/lineInk';
import { readMentions } from '@/lib/recognition/decoder/readMentions';
import { readWords } from '@/lib/recognition/decoder/readWords';
import { readSteps } from '@/lib/recognition/decoder/steps';
import { chooseCandidates, isLikelyReference, resolveReadings } from '@/lib/recognition/detection';
import { placeLine } from '@/lib/recognition/featuresPlacement';
import { groupLines } from '@/lib/recognition/layout/groupLines';
import { lineKey } from '@/lib/recognition/lineKey';
import type { LineReading } from '@/lib/recognition/reading';
import { vocabulary } from '@/lib/scripture/grammar/vocabulary';
import { findMentions } from '@/lib/scripture/mentions';
import type { InkNetwork } from './InkNetwork';
import type { InkRecognizer } from './InkRecognizer';
import { scoreLine } from './scoreLine';

/** Raise it with any change to the model, the layout or the decoder, so that pages are read again. */
const VERSION = '3';

/** The number 11, which takes the network and both searches through their slow first run. */
const practiceLine = (): Trace[] =>
  [0, 12].map((x) => ({ id: `${x}`, points: pointsFromSamples([0, 30].map((y) => ({ x, y }))) }));

export function createInkRecognizer(network: InkNetwork): InkRecognizer {
  async function readLine(traces: readonly Trace[], pace: Pace, isVouchedFor = false) {
    const line = placeLine(traces);
    const steps = await readSteps(await scoreLine(network, line, pace), pace);
    await pace();
    const strokes = placeStrokes(line);
    const words = await readWords(steps, strokes, pace);
    const mentions = await readMentions(steps, strokes, pace, isVouchedFor);
    return {
      strokeIds: strokes.map(({ id }) => id),
      text: words.map(({ text }) => text).join(' '),
      words,
      mentions: isVouchedFor ? mentions : mentions.filter(isLikelyReference),
    };
  }

  return {
    version: VERSION,

    async warmUp(pace) {
      await network.warmUp();
      await pace();
      vocabulary();
      await pace();
      // Parsing anything compiles the grammar's patterns and branches its widest tries.
      findMentions('John 3:16');
      await readLine(practiceLine(), pace);
    },

    async readPage(pageStrokes, known, pace) {
      const knownByKey = new Map(known.map((line) => [line.key, line]));
      const lines: LineReading[] = [];
      for (const { strokes, box, continues } of await groupLines(pageStrokes, pace)) {
        await pace();
        const key = lineKey(strokes);
        const reading = knownByKey.get(key) ?? (await readLine(strokes, pace));
        lines.push({ ...reading, key, box, continues });
      }
      return lines;
    },

    async guessPassage(selected) {
      const lines = [];
      for (const { strokes } of await groupLines(selected, unpaced)) {
        lines.push(await readLine(strokes, unpaced, true));
      }
      const text = lines.map((line) => line.text).join(' ');
      const mentions = [
        ...lines.flatMap((line) => line.mentions),
        ...(lines.length > 1 ? findMentions(text, true) : []),
      ];
      const readings = mentions.flatMap((mention) => mention.readings);
      return { text, candidates: chooseCandidates(resolveReadings(readings, [])) };
    },
  };
}
