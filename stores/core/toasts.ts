import { createStore } from 'zustand/vanilla';

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toasts {
  current: { message: string; action?: ToastAction } | null;
  show(message: string, action?: ToastAction): void;
  dismiss(): void;
}

const SHOWN_MS = 7000;

export function createToasts() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return createStore<Toasts>()((set, get) => ({
    current: null,
    show(message, action) {
      clearTimeout(timer);
      timer = setTimeout(get().dismiss, SHOWN_MS);
      set({ current: { message, action } });
    },
    dismiss() {
      clearTimeout(timer);
      set({ current: null });
    },
  }));
}
