import '@expo/metro-runtime';
import { startInBrowser } from '@/app/startInBrowser';
import { createServices } from '@/services';
import { browserAdapters } from '@/services/browser';
import { devCleanupAdapters } from './cleanup/adapters';
import { loadSamplesIfAsked } from './samples/load';
import { devSyncAdapters } from './sync/adapters';

startInBrowser(async () => {
  const services = createServices({
    ...browserAdapters(),
    sync: devSyncAdapters(),
    cleanup: devCleanupAdapters(),
  });
  await loadSamplesIfAsked(services);
  return services;
});
