export function BibleAppSettings() {
  return null;
}
