export function useExportPdf() {
  return (_noteId: string) => {};
}
