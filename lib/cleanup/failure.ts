export type CleanupProblem =
  | 'noKey'
  | 'noNetwork'
  | 'timeOut'
  | 'wrongKey'
  | 'notAllowed'
  | 'noCredit'
  | 'rateLimit'
  | 'overloaded'
  | 'modelGone'
  | 'badRequest'
  | 'refusal'
  | 'cutOff'
  | 'unreadable'
  | 'deviceUnavailable';

/** It carries none of the provider's own words, since they may quote the key. */
export class CleanupFailure extends Error {
  constructor(readonly problem: CleanupProblem) {
    super(problem);
  }
}
