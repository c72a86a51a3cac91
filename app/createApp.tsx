import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services';
import { createStores } from '@/stores';
import { Root } from './Root';

export function createApp(services: Services) {
  preventAutoHideAsync();
  const stores = createStores(services);
  stores.startup.getState().open();

  // biome-ignore lint/correctness/noComponentHookFactories: made once, by the entry point
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StoresContext value={stores}>
            <Root />
          </StoresContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
