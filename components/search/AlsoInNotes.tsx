import type { Passage } from '@/contract/passage';

interface Props {
  /** The open note, which does not count. */
  noteId: string;
  passage: Passage;
  /** Closes the drawer. Call it before going to another screen. */
  onLeave(): void;
}

/** The last line of a plain reference's row in the References drawer. */
export function AlsoInNotes(_props: Props) {
  return null;
}
