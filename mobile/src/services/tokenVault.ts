import * as SecureStore from 'expo-secure-store';

// The default cannot be read while an iPhone is locked, which is when a run is recorded.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key: string, secret: string) => SecureStore.setItemAsync(key, secret, OPTIONS);
export const removeSecret = (key: string) => SecureStore.deleteItemAsync(key, OPTIONS);
