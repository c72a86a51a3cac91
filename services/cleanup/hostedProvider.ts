import { CleanupFailure, type CleanupProblem } from '@/lib/cleanup/failure';
import { answerSchema } from '@/lib/cleanup/prompt';
import { retryAfterMs } from '@/lib/sync/backoff';
import type { Account, CleanupProvider } from './CleanupProvider';

/** What differs between the providers' HTTP interfaces. */
export interface Wire {
  path: string;
  headers: Record<string, string>;
  request(model: string, input: string, maxTokens: number): object;
  /** The model's JSON, out of a 200 reply. */
  answerIn(reply: unknown): string;
  isOutOfCredit(status: number, body: string): boolean;
  isRetired(model: unknown): boolean;
}

const LIMIT = 200;
const MAX_TOKENS = 8192;
const TIME_LIMIT_MS = 45_000;
const RETRY_DELAYS_MS = [500, 1000];
/** Someone is waiting, so a longer pause is theirs to take. */
const LONGEST_WAIT_MS = 5000;

const PROBLEMS: Partial<Record<number, CleanupProblem>> = {
  401: 'wrongKey',
  403: 'notAllowed',
  404: 'modelGone',
  408: 'timeOut',
  409: 'overloaded',
  429: 'rateLimit',
};
const PASSING: CleanupProblem[] = ['timeOut', 'rateLimit', 'overloaded'];

function problemOf(wire: Wire, status: number, body: string): CleanupProblem {
  if (wire.isOutOfCredit(status, body)) return 'noCredit';
  if (/Missing scopes|CORS requests/.test(body)) return 'notAllowed';
  if (body.includes('model_not_found')) return 'modelGone';
  return PROBLEMS[status] ?? (status >= 500 ? 'overloaded' : 'badRequest');
}

export function hostedProvider(
  wire: Wire,
  origin: string,
  { key, model }: Account
): CleanupProvider {
  async function call(path: string, body?: object): Promise<unknown> {
    // fetch would refuse such a header in the same way as it reports a dead network.
    if (!/^[!-~]+$/.test(key)) throw new CleanupFailure(key ? 'wrongKey' : 'noKey');
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const request: RequestInit = {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/json',
        ...wire.headers,
      },
      body: JSON.stringify(body),
      credentials: 'omit',
      signal,
    };
    const unreachable = () => {
      throw new CleanupFailure(signal.aborted ? 'timeOut' : 'noNetwork');
    };

    for (let attempt = 0; ; attempt++) {
      const response = await fetch(origin + path, request).catch(unreachable);
      const text = await response.text().catch(unreachable);
      if (response.ok) return JSON.parse(text);
      const { status, headers } = response;
      const problem = problemOf(wire, status, text);
      const wait = retryAfterMs(headers.get('retry-after'), Date.now()) || RETRY_DELAYS_MS[attempt];
      const mayPass = PASSING.includes(problem) && headers.get('x-should-retry') !== 'false';
      if (!mayPass || attempt === RETRY_DELAYS_MS.length || wait > LONGEST_WAIT_MS)
        throw new CleanupFailure(problem);
      await new Promise((resume) => setTimeout(resume, wait));
    }
  }

  return {
    limit: LIMIT,
    async clean(lines) {
      const reply = await call(wire.path, wire.request(model, JSON.stringify(lines), MAX_TOKENS));
      return answerSchema.parse(JSON.parse(wire.answerIn(reply))).references;
    },
    async test() {
      if (wire.isRetired(await call(`/v1/models/${encodeURIComponent(model)}`)))
        throw new CleanupFailure('modelGone');
    },
  };
}
