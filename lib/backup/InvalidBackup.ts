import type { BackupList } from '@/contract/backup';

/** An item's array, and its number there, counted from 1. */
export interface Place {
  list: BackupList;
  number: number;
}

export type Flaw =
  | { code: 'empty' | 'notUtf8' | 'foreign' | 'malformed' | 'cutOff' }
  | { code: 'newer' | 'unknownVersion' | 'itemTooLong' | 'tooDeep' | 'idClash' }
  | { code: 'listMissing' | 'listRepeated'; list: BackupList }
  | ({ code: 'badItem' | 'orphan' | 'recordTooLarge' } & Place)
  | ({ code: 'badField'; field: string } & Place);

export class InvalidBackup extends Error {
  readonly flaw: Flaw;

  constructor(flaw: Flaw) {
    super(`Invalid backup: ${JSON.stringify(flaw)}`);
    this.flaw = flaw;
  }
}
