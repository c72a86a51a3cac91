import type { Candidate } from '@/contract/passage';
import type { Trace } from '@/lib/ink/points';
import type { Pace } from '@/lib/pace';
import type { LineReading } from '@/lib/recognition/reading';

export interface InkRecognizer {
  /** Changes with the model or decoder. Readings cached under another version are stale. */
  readonly version: string;
  /** Loads what the first read would otherwise wait for. */
  warmUp(pace: Pace): Promise<void>;
  /**
   * Reads a page's pen strokes, given in written order, into lines in reading order. Lines of
   * `known` whose ink is unchanged are reused.
   */
  readPage(
    strokes: readonly Trace[],
    known: readonly LineReading[],
    pace: Pace
  ): Promise<LineReading[]>;
  /** Best guesses for ink that the writer says is a reference. */
  guessPassage(strokes: readonly Trace[]): Promise<{ text: string; candidates: Candidate[] }>;
}
