import { createStore } from 'zustand/vanilla';
import type { Passage } from '@/contract/passage';
import { excerptOf } from '@/lib/cleanup/excerpt';
import { plausibleReading } from '@/lib/cleanup/plausible';
import type { Suggestion } from '@/lib/cleanup/prompt';
import type { Reference } from '@/lib/references/reference';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import type { Services } from '@/services';
import type { CoreStores } from '../core';
import type { createReferenceStores } from '../references';
import { type CleanupSetup, explainFailure, type ProviderName } from './setup';

interface Asking {
  isAsking: boolean;
  /** Asks about amber references of the open note, in one request. Resolves to whether all were settled. */
  ask(unclear: readonly Reference[]): Promise<boolean>;
}

function outcomeOf(settled: Passage[], asked: number): string {
  if (settled.length === 0) return t('cleanup.unsettled');
  if (asked === 1) return t('cleanup.settledOne', { passage: formatPassage(settled[0]) });
  return t('cleanup.settledSome', { settled: settled.length, asked });
}

export function createAsking(
  services: Services,
  { toasts }: CoreStores,
  { noteReferences, addAiVerdict }: ReturnType<typeof createReferenceStores>,
  setup: CleanupSetup
) {
  async function linesAbout(unclear: readonly Reference[]): Promise<string[]> {
    const { references, pageIds } = noteReferences.getState();
    const above = references.filter((_, i) =>
      unclear.some(({ id }) => id === references[i + 1]?.id)
    );
    const pages = new Set([...above, ...unclear].map(({ pageId }) => pageId));
    const read = await Promise.all(
      pageIds.filter((id) => pages.has(id)).map(services.references.readings.lines)
    );
    return read.flatMap((lines) => excerptOf(lines, unclear, above));
  }

  async function suggest(name: ProviderName, unclear: readonly Reference[]) {
    const provider = await setup.reach(name);
    const suggestions = await provider.clean(await linesAbout(unclear.slice(0, provider.limit)));
    return suggestions.filter(({ id }) => id < provider.limit);
  }

  async function accept(suggestions: Suggestion[], unclear: readonly Reference[]) {
    const settled: Passage[] = [];
    for (const [index, reference] of unclear.entries()) {
      const answers = suggestions.filter(({ id }) => id === index);
      const passage = answers.length === 1 && plausibleReading(answers[0].passage, reference);
      if (passage && (await addAiVerdict(reference, passage))) settled.push(passage);
    }
    return {
      message: outcomeOf(settled, unclear.length),
      isDone: settled.length === unclear.length,
    };
  }

  const failure = (message: string) => ({ message, isDone: false });

  return createStore<Asking>()((set, get) => ({
    isAsking: false,
    async ask(unclear) {
      const { provider } = setup.settings.getState();
      if (!provider || get().isAsking) return false;
      set({ isAsking: true });
      const { message, isDone } = await suggest(provider, unclear).then(
        (suggestions) =>
          accept(suggestions, unclear).catch(() => failure(t('correction.notSaved'))),
        (error) => failure(explainFailure(provider, error))
      );
      set({ isAsking: false });
      toasts.getState().show(message);
      return isDone;
    },
  }));
}
