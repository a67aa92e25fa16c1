import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

export const readToken = () => AsyncStorage.getItem(KEY);
export const writeToken = (token: string) => AsyncStorage.setItem(KEY, token);
export const removeToken = () => AsyncStorage.removeItem(KEY);
