import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  /** Tells of writes by the browser's other tabs. */
  onChange(key: string, listener: () => void): void;
}

export const deviceStorage: Storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  onChange(key, listener) {
    if (Platform.OS === 'web') window.addEventListener('storage', (event) => event.key === key && listener());
  },
};
