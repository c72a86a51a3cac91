import type { Suggestion } from '@/lib/cleanup/prompt';

/** Both calls reject with a `CleanupFailure`, or with another error for a reply that makes no sense. */
export interface CleanupProvider {
  /** The most references that one request can settle. */
  readonly limit: number;
  clean(lines: string[]): Promise<Suggestion[]>;
  /** Checks that the model can be reached, and sends no text. */
  test(): Promise<void>;
}

export interface Account {
  key: string;
  model: string;
}
