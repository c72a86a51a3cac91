import type { DetectedReference } from '@/lib/recognition/reading';
import { formatPassage } from '@/lib/scripture/passage';

/** Chips in a line of text, such as "John 3:16 | ?Jude 3:5", where "?" marks an amber one. */
export const describeChips = (references: DetectedReference[]) =>
  references
    .map(({ passage, status }) => `${status === 'confirmed' ? '' : '?'}${formatPassage(passage)}`)
    .join(' | ');
