import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './Device';
import { createMemoryStore } from './memoryStore';

const KEEPS_ITS_KEYS = 'input, textarea, [role="slider"], [aria-modal="true"]';

export const browserDevice: Device = {
  now: () => Date.now(),
  newId: () => crypto.randomUUID(),
  // Timers are slowed when nested, and to one a second in a hidden tab; messages are not.
  nextTurn: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        resolve();
      };
      port2.postMessage(null);
    }),
  preferences: AsyncStorage,
  // A browser has no secure store, so secrets last only as long as the tab.
  secrets: { ...createMemoryStore(), lasting: false },

  onKeyPress(listener) {
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.altKey || (event.target instanceof Element && event.target.closest(KEEPS_ITS_KEYS)))
        return;
      const command = event.ctrlKey || event.metaKey;
      if (listener({ key: event.key.toLowerCase(), command, shift: event.shiftKey }))
        event.preventDefault();
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  },

  holdOpen() {
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },

  restart: () => window.location.reload(),
};
