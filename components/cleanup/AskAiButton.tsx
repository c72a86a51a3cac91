import type { Reference } from '@/lib/references/reference';
import { t } from '@/locales';
import { AskAi } from './AskAi';

interface Props {
  /** Amber, and not ruled on by the writer. */
  reference: Reference;
  /** Closes the Correction sheet. */
  onSettled(): void;
}

/** In the Correction sheet's footer, between Dismiss and Confirm. */
export function AskAiButton({ reference, onSettled }: Props) {
  return <AskAi label={t('cleanup.ask')} references={[reference]} onSettled={onSettled} />;
}
