import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services';
import type { TrashItem } from '@/services/library/trash';
import { createLiveView, type LiveView, type LoadStatus } from './liveView';

interface TrashList extends LiveView {
  status: LoadStatus;
  items: TrashItem[];
}

export function createTrashList({ library: { trash }, changes }: Services) {
  return createStore<TrashList>()((set) => ({
    ...createLiveView(changes, () =>
      trash.items().then(
        (items) => set({ status: 'ready', items }),
        () => set({ status: 'failed' })
      )
    ),
    status: 'loading',
    items: [],
  }));
}
