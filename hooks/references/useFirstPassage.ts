import type { Passage } from '@/contract/passage';

export function useFirstPassage(_noteId: string): Passage | null {
  return null;
}
