import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { Services } from '@/services';

export async function startInBrowser(makeServices: () => Services | Promise<Services>) {
  // A sign-in window only hands its result back to the tab that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;
  // Skia's module needs its engine to be there as it loads.
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  const { createBrowserApp } = await import('./createBrowserApp');
  registerRootComponent(createBrowserApp(await makeServices()));
}
