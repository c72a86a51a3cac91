import type { Page } from './note';

export const byPosition = (a: Page, b: Page): number =>
  a.position - b.position || (a.id < b.id ? -1 : 1);

/**
 * The pages to write so that page `id` stands at `index` among `others`. That is usually the one
 * page, so that it cannot clash with another tablet's edits to its neighbours.
 */
export function placePage(others: readonly Page[], id: string, index: number): Page[] {
  const low = others[index - 1]?.position ?? (others[0]?.position ?? 1) - 2;
  const high = others[index]?.position ?? low + 2;
  const position = (low + high) / 2;
  if (low < position && position < high) return [{ id, position }];
  // The neighbours are tied, or the gap has been halved away.
  return [{ id }, ...others.slice(index)].map((page, i) => ({
    id: page.id,
    position: low + i + 1,
  }));
}
