import type { Services } from '@/services';

/** With `?samples` in the address, adds the sample library. Otherwise none of it is even fetched. */
export async function loadSamplesIfAsked(services: Services) {
  if (!new URLSearchParams(location.search).has('samples')) return;
  // The app opens the database again as it starts, and explains any failure then.
  if ((await services.database.open().catch(() => 'failed')) !== 'ready') return;
  const { saveSamples } = await import('./save');
  await saveSamples(services);
}
