import type { DetectedReference } from '@/lib/recognition/reading';

/** What a chip stands for: the recogniser's reading of some ink, or a verdict on it. */
export interface PageReference extends Omit<DetectedReference, 'status'> {
  /** One of its strokes' ids, so no two references that are shown together share it. */
  id: string;
  status: 'confirmed' | 'ambiguous' | 'corrected';
  source: 'device' | 'ai' | 'user';
}

export interface Reference extends PageReference {
  noteId: string;
  pageId: string;
}

/** Its chip is amber, and its passage is only a guess that may lie outside the canon. */
export const needsCheck = ({ status }: PageReference) => status === 'ambiguous';

/** Ink that the writer has ruled on is theirs to settle, even once it has turned amber again. */
export const isOpenToAi = (reference: PageReference) =>
  needsCheck(reference) && reference.source !== 'user';
