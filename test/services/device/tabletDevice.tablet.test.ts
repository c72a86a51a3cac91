import AsyncStorage from '@react-native-async-storage/async-storage';
import { tabletDevice } from '@/services/device/tabletDevice';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const { secrets } = tabletDevice;

beforeEach(() => secrets.setItem('api.key', 'hidden words'));

test('a secret goes to the keychain of this device, and nowhere else', async () => {
  expect(await secrets.getItem('api.key')).toBe('hidden words');
  expect(mockKeychain.get('api.key').keychainAccessible).toBe('this device only');
  const preferences = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(preferences)).not.toContain('hidden words');
});

test('a removed secret is gone', async () => {
  await secrets.removeItem('api.key');
  expect(await secrets.getItem('api.key')).toBeNull();
});

test('a secret that outlived a reinstall is erased unread', async () => {
  await AsyncStorage.clear();
  expect(await secrets.getItem('api.key')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
