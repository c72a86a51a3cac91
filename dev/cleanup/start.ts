import type { Companion } from '../companion';
import { startAiStandIn } from './standIn';

export async function startCleanup(): Promise<Companion> {
  const { url, stop } = await startAiStandIn();
  return { env: { EXPO_PUBLIC_DEV_AI_URL: url }, stop };
}
