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
  // Metro builds the model's worker on first use, which would hold up the first chip.
  services.references.recognizer.warmUp(services.device.nextTurn).catch(() => {});
  await loadSamplesIfAsked(services);
  return services;
});
