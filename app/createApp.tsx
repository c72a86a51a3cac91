import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Glass, GlassContext } from '@/components/editor/canvas/Glass';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services';
import { createStores } from '@/stores';
import { Root } from './Root';

export function createApp(services: Services, glass: Glass) {
  preventAutoHideAsync();
  const stores = createStores(services);
  stores.startup.getState().open();

  // biome-ignore lint/correctness/noComponentHookFactories: made once, by the entry point
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StoresContext value={stores}>
            <GlassContext value={glass}>
              <Root />
            </GlassContext>
          </StoresContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
