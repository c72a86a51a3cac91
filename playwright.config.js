const { defineConfig } = require('@playwright/test');
const { launchOptions, tabletContext } = require('./e2e/support/browser');

const firstPort = Number(process.env.E2E_PORT ?? 8181);

/** `APP_URL` names an app that is already running, to test in place of both of these. */
const app = (command, port) => ({
  command,
  url: process.env.APP_URL ?? `http://localhost:${port}`,
  env: { PORT: String(port) },
  reuseExistingServer: 'APP_URL' in process.env,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  timeout: 900_000,
});

const production = app('node -r @swc-node/register e2e/support/production.ts', firstPort);
const development = app('npm run dev', firstPort + 1);

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...tabletContext, launchOptions },
  webServer: [production, development],
  projects: [
    { name: 'production', testIgnore: '*.dev.spec.ts', use: { baseURL: production.url } },
    // Sign-in and AI need the stand-ins that only the dev entry hands in.
    { name: 'development', testMatch: '*.dev.spec.ts', use: { baseURL: development.url } },
  ],
});
