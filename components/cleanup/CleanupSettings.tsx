export function CleanupSettings() {
  return null;
}
