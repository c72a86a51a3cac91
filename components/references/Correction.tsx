import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AskAi } from '@/components/cleanup/AskAi';
import { InkCrop } from '@/components/ink/InkCrop';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { draftOf, judgeDraft } from '@/lib/references/draft';
import { isOpenToAi, needsCheck, type Reference } from '@/lib/references/reference';
import { formatPassage, samePassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import type { CorrectionSubject } from '@/stores/references/correction';
import { size, space } from '@/theme/tokens';
import { PassagePicker } from './PassagePicker';

function titleFor(reference: Reference | null) {
  if (!reference) return t('correction.linkTitle');
  return t(needsCheck(reference) ? 'correction.checkTitle' : 'correction.correctTitle');
}

/** The sheet in which the writer says what some ink refers to, without a keyboard. */
export function Correction({ subject, onClose }: { subject: CorrectionSubject; onClose(): void }) {
  const { confirm, dismiss } = useStore(useStores().correction);
  const { pageId, box, strokeIds, rawText, candidates } = subject;
  const reference = 'passage' in subject ? subject : null;
  const [draft, setDraft] = useState(() => draftOf(reference?.passage ?? candidates[0]));
  const [isSaving, setSaving] = useState(false);
  const { passage } = judgeDraft(draft);

  async function closeOnceSaved(saving: Promise<boolean>) {
    setSaving(true);
    if (await saving) onClose();
    else setSaving(false);
  }

  const footer = (
    <>
      {reference && (
        <Button
          label={t('correction.dismiss')}
          accessibilityHint={t('correction.dismissHint')}
          disabled={isSaving}
          onPress={() => closeOnceSaved(dismiss(reference))}
          style={styles.dismiss}
        />
      )}
      {reference && isOpenToAi(reference) && (
        <AskAi label={t('cleanup.ask')} references={[reference]} onSettled={onClose} />
      )}
      <Button
        variant="filled"
        label={t('correction.confirm')}
        disabled={!passage || isSaving}
        onPress={() => passage && closeOnceSaved(confirm(subject, passage))}
      />
    </>
  );

  return (
    <Sheet title={titleFor(reference)} onClose={onClose} footer={footer}>
      <View style={styles.reading}>
        <InkCrop pageId={pageId} box={box} strokeIds={strokeIds} height={size.bar + space.sm} />
        <Text variant="small" tone="muted" numberOfLines={2}>
          {rawText ? t('correction.readAs', { text: rawText }) : t('correction.notRead')}
        </Text>
        {candidates.length > 0 && (
          <View style={styles.candidates}>
            {candidates.map((candidate) => (
              <Pill
                key={formatPassage(candidate)}
                label={formatPassage(candidate)}
                selected={passage !== undefined && samePassage(passage, candidate)}
                onPress={() => setDraft(draftOf(candidate))}
              />
            ))}
          </View>
        )}
      </View>
      <PassagePicker draft={draft} onChange={setDraft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { gap: space.sm },
  candidates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  dismiss: { marginRight: 'auto' },
});
