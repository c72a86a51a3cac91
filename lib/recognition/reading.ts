import type { Box } from '@/contract/bodies';
import type { Candidate, Passage } from '@/contract/passage';

/** A reference found in ink. */
export interface DetectedReference {
  /** As written, so it may lie outside the canon. */
  passage: Passage;
  status: 'confirmed' | 'ambiguous';
  confidence: number;
  /** Up to three valid readings, best first. */
  candidates: Candidate[];
  rawText: string;
  strokeIds: string[];
  box: Box;
}

export interface WordReading {
  text: string;
  /** Other likely readings, best first, so that search can forgive a slip. */
  alternatives: string[];
  box: Box;
}

/** What one line of ink says by itself. It is plain JSON, so that it can be cached. */
export interface LineReading {
  /** Changes whenever the line's strokes or their places do. */
  key: string;
  strokeIds: string[];
  box: Box;
  text: string;
  words: WordReading[];
}
