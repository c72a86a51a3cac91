import type { Ruling } from '@/contract/bodies';

export function PageThumbnail(_props: { pageId: string; ruling: Ruling; width: number }) {
  return null;
}
