import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Surroundings } from './Surroundings';

export function appSurroundings(): Surroundings {
  // Left to itself, netinfo asks a Google server every minute whether the internet is there.
  configure({ reachabilityShouldRun: () => false });
  return {
    onNetworkChange(listener) {
      let known: string | undefined;
      // It reports the present state first, and then details such as signal strength too.
      return addEventListener(({ type, isConnected }) => {
        const previous = known;
        known = `${type} ${isConnected}`;
        if (previous && previous !== known) listener();
      });
    },
    onFrontChange(listener) {
      const watch = AppState.addEventListener('change', (state) =>
        listener(state !== 'background')
      );
      return () => watch.remove();
    },
  };
}
