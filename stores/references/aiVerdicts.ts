import type { Passage } from '@/contract/passage';
import { isOpenToAi, type Reference } from '@/lib/references/reference';
import { verdictOn } from '@/lib/references/verdicts';
import { isInCanon } from '@/lib/scripture/canon';
import type { Services } from '@/services';
import type { Reader } from './reader';

const haveSameInk = (a: Reference, b: Reference) =>
  a.strokeIds.length === b.strokeIds.length && a.strokeIds.every((id) => b.strokeIds.includes(id));

export function createAiVerdicts({ references: { readings, verdicts } }: Services, reader: Reader) {
  return {
    /**
     * Confirms an amber reference as `passage`. Resolves to false, having changed nothing, if its
     * ink has changed since it was asked about or the writer has ruled on it. Rejects if the
     * verdict cannot be saved.
     */
    async addAiVerdict(asked: Reference, passage: Passage): Promise<boolean> {
      const { noteId, pageId } = asked;
      // Ink that was added only joins the reference once its line is read again.
      if (!isInCanon(passage) || !(await reader.read(noteId, pageId))) return false;
      const present = (await readings.references([pageId])).find((one) => haveSameInk(one, asked));
      if (!present || !isOpenToAi(present)) return false;
      return (await verdicts.add(pageId, verdictOn(present, passage, 'confirmed'))) !== null;
    },
  };
}
