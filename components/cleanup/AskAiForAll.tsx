import type { Reference } from '@/lib/references/reference';

interface Props {
  /** The note's amber references that the writer has not ruled on: at least one. */
  references: readonly Reference[];
}

/** Above the rows of the References drawer, within its margins. */
export function AskAiForAll(_props: Props) {
  return null;
}
