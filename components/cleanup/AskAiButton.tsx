import type { Reference } from '@/lib/references/reference';

interface Props {
  /** Amber, and not ruled on by the writer. */
  reference: Reference;
  /** Closes the Correction sheet. */
  onSettled(): void;
}

/** In the Correction sheet's footer, between Dismiss and Confirm. */
export function AskAiButton(_props: Props) {
  return null;
}
