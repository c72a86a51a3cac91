import type { Companion } from '../companion';

export async function startCleanup(): Promise<Companion> {
  return { env: {}, stop() {} };
}
