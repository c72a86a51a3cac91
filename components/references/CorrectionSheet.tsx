export function CorrectionSheet() {
  return null;
}
