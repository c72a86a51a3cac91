import { ConflictException, HttpStatus } from '@nestjs/common';
import type { ConflictReason } from '@/contract/sync';
import type { AccountState } from './accounts.repository';
import { BEGINNING, type Receipt } from './receipt';

const MARK = /^([\da-f]{32})\.(\d{1,16})$/;

/** Stands for a mark that no server wrote: it is in no log, and before any erasure. */
const UNKNOWN: Receipt = -1;

const CONFLICTS: Record<ConflictReason, string> = {
  'other-account': 'These notes were synced with another account.',
  erased: 'This account was erased after these notes were synced.',
};

const conflict = (reason: ConflictReason) =>
  new ConflictException({ statusCode: HttpStatus.CONFLICT, message: CONFLICTS[reason], reason });

export const writeMark = ({ account, newestReceipt }: AccountState) =>
  `${account}.${newestReceipt}`;

/** The receipt that a mark names. Throws a 409 if its holder must ask before uploading. */
export function acceptMark(mark: string | null | undefined, state: AccountState): Receipt {
  if (!mark) return BEGINNING;
  const parts = MARK.exec(mark);
  if (parts && parts[1] !== state.account) throw conflict('other-account');
  const receipt = parts ? Number(parts[2]) : UNKNOWN;
  if (state.erasedAt !== null && receipt < state.erasedAt) throw conflict('erased');
  return receipt;
}
