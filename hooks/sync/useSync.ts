import { useStore } from 'zustand';
import { useStores } from '../useStores';

export function useSync() {
  const { sync } = useStores();
  return {
    ...useStore(sync),
    openSheet: () => sync.setState({ isSheetOpen: true }),
    closeSheet: () => sync.setState({ isSheetOpen: false }),
  };
}
