import type { ByteSource } from '@/lib/backup/readBackup';

export interface PickedFile extends ByteSource {
  name: string;
  /** Gives back whatever picking the file took up. */
  release(): void;
}

export interface NewFile {
  write(text: string): void;
  /** Finishes the file and hands it to the user. */
  deliver(): Promise<void>;
  discard(): void;
}

export interface Files {
  /** Null if the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  createJson(name: string): NewFile;
}
