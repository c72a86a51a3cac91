import { useCallback } from 'react';
import { t } from '@/locales';
import { useStores } from '../useStores';

/** A PDF is made from what is stored, so the last strokes are saved first. */
export function useExportPdf() {
  const { pdfExport, saves, toasts } = useStores();
  return useCallback(
    async (noteId: string) => {
      await saves.getState().flush();
      if (saves.getState().failing) toasts.getState().show(t('pdf.failed'));
      else await pdfExport.getState().exportNote(noteId);
    },
    [pdfExport, saves, toasts]
  );
}
