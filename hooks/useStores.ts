import { createContext } from 'react';
import type { Stores } from '@/stores';
import { useProvided } from './useProvided';

export const StoresContext = createContext<Stores | null>(null);

/** Pair it with zustand's `useStore` to follow a store's state. */
export const useStores = () => useProvided(StoresContext);
