import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// The default cannot be read while an iPhone is locked, which is when a run is recorded.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token: string) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const removeToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
