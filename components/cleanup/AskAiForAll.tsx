import type { Reference } from '@/lib/references/reference';
import { t } from '@/locales';
import { AskAi } from './AskAi';

interface Props {
  /** The note's amber references that the writer has not ruled on: at least one. */
  references: readonly Reference[];
}

/** Above the rows of the References drawer, within its margins. */
export function AskAiForAll({ references }: Props) {
  return <AskAi label={t('cleanup.askAll')} references={references} />;
}
