import type { Box } from '@/contract/bodies';
import type { Candidate, Passage } from '@/contract/passage';
import type { PlaceReading } from '@/lib/scripture/place';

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
  confidence: number;
  /** How many of the line's strokes are this word's, after those of the words before it. */
  strokeCount: number;
  box: Box;
}

/** Ink that may be a reference, before the page gives "v. 12" its book and chapter. */
export interface InkMention {
  /** Best first. Their confidences add up to the chance that it is a reference at all. */
  readings: PlaceReading[];
  rawText: string;
  strokeIds: string[];
  box: Box;
}

/** What one line of ink says by itself. It is plain JSON, so that it can be cached. */
export interface LineReading {
  /** Changes whenever the line's strokes or their places do. */
  key: string;
  /** From left to right. */
  strokeIds: string[];
  box: Box;
  text: string;
  words: WordReading[];
  mentions: InkMention[];
  /** It lies just under the line before it, so a reference may wrap onto it. */
  continues: boolean;
}
