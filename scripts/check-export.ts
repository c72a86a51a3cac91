import assert from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Checks what `npm run export -- --source-maps` has built.

const TOOLING = /^\/?(dev|test|e2e)\//;

const read = (file: string) => readFileSync(join('dist', file));
const files = readdirSync('dist', { recursive: true, encoding: 'utf8' });
const model = readFileSync('assets/model/ink.tflite');

const { fileMetadata }: { fileMetadata: Record<string, { assets: { path: string }[] }> } =
  JSON.parse(read('metadata.json').toString());

for (const platform of ['ios', 'android', 'web']) {
  const assets =
    platform === 'web'
      ? files.filter((file) => file.endsWith('.tflite'))
      : fileMetadata[platform].assets.map(({ path }) => path);
  assert(
    assets.some((asset) => read(asset).equals(model)),
    `The ${platform} build lacks the handwriting model`
  );

  const sources = files
    .filter((file) => file.includes(join('js', platform)) && file.endsWith('.map'))
    .flatMap((map): string[] => JSON.parse(read(map).toString()).sources);
  assert(
    sources.some((source) => /^\/?app\//.test(source)),
    `The ${platform} build has no source map of the app`
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING.test(source)),
    [],
    `The ${platform} build holds development code`
  );
  console.log(`${platform}: the model, and ${sources.length} modules with none from dev or tests`);
}
