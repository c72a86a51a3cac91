import type { Stroke } from '@/lib/ink/stroke';
export function PageChips(_props: { pageId: string; strokes: readonly Stroke[]; scale: number }) {
  return null;
}
