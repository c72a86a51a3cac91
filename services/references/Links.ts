import type { LinkKind } from '@/lib/scripture/links';

/** Hands a link to whatever opens it on this device. */
export interface Links {
  readonly kind: LinkKind;
  /** Rejects when no app took the link, where the platform can tell. */
  open(url: string): Promise<unknown>;
}
