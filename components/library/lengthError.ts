import { excessOver } from '@/lib/library/text';
import { t } from '@/locales';

/** Fields say this instead of cutting the text short, which could split a character. */
export function lengthError(limit: number, text: string) {
  const excess = excessOver(limit, text);
  return excess > 0 ? t('typing.tooLong', { limit, excess }) : undefined;
}
