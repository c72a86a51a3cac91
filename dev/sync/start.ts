import type { Companion } from '../companion';

export async function startSync(): Promise<Companion> {
  return { env: {}, stop() {} };
}
