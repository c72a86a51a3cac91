import { createContext, useContext } from 'react';
import type { Stores } from '@/stores';

export const StoresContext = createContext<Stores | null>(null);

/** Pair it with zustand's `useStore` to follow a store's state. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('No stores were provided');
  return stores;
}
