export function SyncQuestion() {
  return null;
}
