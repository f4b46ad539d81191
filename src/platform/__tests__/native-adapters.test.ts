import * as SecureStore from 'expo-secure-store';
import { nativeAdapters } from '../native-adapters';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('nativeAdapters.secureStorage', () => {
  const { secureStorage } = nativeAdapters;
  const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  it('stores a value for this device only', async () => {
    await secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', expectedOptions);
  });

  it('reads a stored value', async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce('value');

    expect(await secureStorage.getItem('key')).toBe('value');
  });

  it('deletes a value', async () => {
    await secureStorage.removeItem('key');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', expectedOptions);
  });
});
