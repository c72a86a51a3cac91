import { useEffect, useState } from 'react';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { useFirstPassage } from '../references/useFirstPassage';
import { useStores } from '../useStores';

/** The note's first passage, if it has one, and the day it was begun. */
export function useSuggestedTitle(noteId: string): string | null {
  const { notebook } = useStores();
  const passage = useFirstPassage(noteId);
  const [createdAt, setCreatedAt] = useState<string>();

  useEffect(() => {
    // Without a suggestion, a title can still be typed.
    notebook.note(noteId).then(
      (note) => setCreatedAt(note?.createdAt),
      () => {}
    );
  }, [notebook, noteId]);

  if (!createdAt) return null;
  const date = t('app.date', { date: new Date(createdAt) });
  return passage ? t('rename.suggestion', { passage: formatPassage(passage), date }) : date;
}
