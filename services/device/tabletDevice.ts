import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import type { Device, Secrets } from './Device';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS keychain outlives a reinstall, so a secret counts only if this install stored it. */
const markerOf = (key: string) => `secret-stored.${key}`;

const secrets: Secrets = {
  lasting: true,
  async getItem(key) {
    if (await AsyncStorage.getItem(markerOf(key))) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },
  async setItem(key, value) {
    await AsyncStorage.setItem(markerOf(key), 'yes');
    await SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

export const tabletDevice: Device = {
  now: Date.now,
  newId: randomUUID,
  // A timer would wait for the next frame.
  nextTurn: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  preferences: AsyncStorage,
  secrets,
  tick() {
    // Many tablets have no motor.
    selectionAsync().catch(() => {});
  },
};
