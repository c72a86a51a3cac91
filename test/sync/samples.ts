import { strokeToBody } from '@/lib/ink/stroke';
import { verdictOn } from '@/lib/references/verdicts';
import { strokeThrough } from '../support/notes';

export const DAY = 24 * 60 * 60 * 1000;

const createdAt = '2027-01-01T00:00:00.000Z';

export const inkBody = (x = 100) => strokeToBody(strokeThrough([[x, 100]], { createdAt }));

export const correctionOf = (strokeIds, status = 'corrected') =>
  verdictOn(
    { strokeIds, box: { x: 0, y: 0, w: 9, h: 9 }, rawText: 'Jude 3:5', candidates: [] },
    { book: 'JUD', chapter: 1, verseStart: 5, chapterEnd: null, verseEnd: null },
    status
  );
