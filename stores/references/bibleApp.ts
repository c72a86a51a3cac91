import { z } from 'zod';
import type { Passage } from '@/contract/passage';
import { BIBLE_TARGETS, passageLink } from '@/lib/scripture/links';
import { t } from '@/locales';
import type { Links } from '@/services/references/Links';
import type { CoreStores } from '../core';
import type { ToastAction } from '../core/toasts';

const bibleAppSchema = z.object({
  target: z.enum(BIBLE_TARGETS).catch('youVersion'),
  /** As typed, so it may have a problem. */
  customTemplate: z.string().catch(''),
});

export function createBibleApp(links: Links, { settings, toasts }: CoreStores) {
  const bibleApp = settings('bibleApp', bibleAppSchema);

  /** `remedy` is offered if the passage cannot be opened. */
  async function openPassage(passage: Passage, remedy?: ToastAction) {
    const { show } = toasts.getState();
    const url = passageLink(passage, bibleApp.getState(), links.kind);
    if (url === null) show(t('bibleApp.unfinished'), remedy);
    else await links.open(url).catch(() => show(t('bibleApp.notInstalled'), remedy));
  }

  return { bibleApp, openPassage };
}
