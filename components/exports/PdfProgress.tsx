export function PdfProgress() {
  return null;
}
