export function ReferencesDrawer(_props: { noteId: string; onClose(): void }) {
  return null;
}
