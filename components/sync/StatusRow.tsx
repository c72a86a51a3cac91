import { Button } from '@/components/ui/Button';
import { Row, type RowProps } from '@/components/ui/Row';
import { useSync } from '@/hooks/sync/useSync';
import { t } from '@/locales';
import { isQuestion } from '@/stores/sync/status';
import { describeProgress } from './describeProgress';
import { LOOKS } from './looks';

/** How a signed-in tablet stands, and the one thing to do about it. */
export function StatusRow({ style }: Pick<RowProps, 'style'>) {
  const { status, progress, isErasing, syncNow, openSheet } = useSync();
  if (status === 'off') return null;
  const { state, glyph } = LOOKS[status];
  const wording = isQuestion(status) ? 'waiting' : status;
  const action = isQuestion(status)
    ? { label: t('sync.review'), onPress: openSheet }
    : { label: t(state === 'error' ? 'app.retry' : 'sync.syncNow'), onPress: syncNow };
  return (
    <Row
      style={style}
      glyph={glyph}
      tone={state === 'error' ? 'danger' : 'text'}
      label={t(`sync.status.${wording}.title`)}
      detail={progress ? describeProgress(progress) : t(`sync.status.${wording}.detail`)}
      trailing={<Button variant="plain" disabled={isErasing || state === 'syncing'} {...action} />}
    />
  );
}
