import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { LiveQuery } from '@/stores/search/liveQuery';

/** Opens a query once, and keeps its answer fresh while the screen is in front. */
export function useLiveQuery<Question, Answer>(open: () => StoreApi<LiveQuery<Question, Answer>>) {
  const [store] = useState(open);
  const query = useStore(store);
  useFocusEffect(query.follow);
  return query;
}
