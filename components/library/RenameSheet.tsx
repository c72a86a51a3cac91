export function RenameSheet(_props: {
  noteId: string;
  title: string;
  onRename(title: string): void | Promise<void>;
  onClose(): void;
}) {
  return null;
}
