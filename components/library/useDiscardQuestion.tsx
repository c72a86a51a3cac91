import { useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { t } from '@/locales';

/** `close` asks first if typed text would be lost. Mount `question` inside the sheet. */
export function useDiscardQuestion(hasTyped: boolean, onClose: () => void) {
  const [isAsking, setIsAsking] = useState(false);
  return {
    close: () => (hasTyped ? setIsAsking(true) : onClose()),
    question: isAsking && (
      <Dialog
        title={t('typing.discardQuestion')}
        cancelLabel={t('typing.keepEditing')}
        onCancel={() => setIsAsking(false)}
        confirm={{ label: t('typing.discard'), destructive: true, onPress: onClose }}
      />
    ),
  };
}
