import { useStore } from 'zustand';
import { useStores } from '../useStores';

/** Opens the Correction sheet on lassoed ink. */
export const useLinkPassage = () => useStore(useStores().correction, ({ link }) => link);
