import { spawn } from 'node:child_process';

/** Keeps Expo's command line from calling home or opening windows. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Runs Expo's command line, and ends this process when it ends. */
export function spawnExpo(args: string[], settings: Record<string, string> = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...SELF_CONTAINED, ...process.env, ...settings },
  }).on('exit', (code) => process.exit(code ?? 1));
}
