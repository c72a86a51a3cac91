import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

// A native module that autolinking misses still bundles, and fails only on a tablet.

const NATIVE_FOLDERS = { ios: ['ios', 'apple'], android: ['android'] };

function autolinking(command: string, platform: string): string {
  return execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { encoding: 'utf8' }
  );
}

for (const [platform, folders] of Object.entries(NATIVE_FOLDERS)) {
  const expo: { modules: { packageName: string }[] } = JSON.parse(autolinking('resolve', platform));
  const reactNative: { dependencies: object } = JSON.parse(
    autolinking('react-native-config', platform)
  );
  const linked = [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNative.dependencies),
  ];
  const native = Object.keys(dependencies).filter((name) =>
    folders.some((folder) => existsSync(join('node_modules', name, folder)))
  );
  const missed = native.filter((name) => !linked.includes(name));
  assert(missed.length === 0, `Not linked on ${platform}: ${missed.join(', ')}`);
  console.log(`${platform}: all ${native.length} native modules autolink`);
}
