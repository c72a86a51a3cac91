import { useStore } from 'zustand';
import { useStores } from '../useStores';

export const useExportPdf = () => useStore(useStores().pdfExport, (state) => state.exportNote);
