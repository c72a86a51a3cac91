import { t } from '@/locales';
import type { SyncProgress } from '@/stores/sync/status';

export const describeProgress = ({ direction, strokes }: SyncProgress) =>
  t(`sync.progress.${direction}`, { strokes });
