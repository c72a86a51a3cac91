import type { Stroke } from '@/lib/ink/stroke';

export function useLinkPassage() {
  return (_pageId: string, _strokes: readonly Stroke[]) => {};
}
