import AsyncStorage from '@react-native-async-storage/async-storage';

export const readSecret = (key: string) => AsyncStorage.getItem(key);
export const writeSecret = (key: string, secret: string) => AsyncStorage.setItem(key, secret);
export const removeSecret = (key: string) => AsyncStorage.removeItem(key);
