import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

beforeEach(() => secureStorage.setItem('session', 'token'));

test('reads a stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('reads null after a deletion', async () => {
  await secureStorage.deleteItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('keeps a value from moving to another phone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
