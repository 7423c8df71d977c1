import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export type SecureStorage = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export const deviceSecureStorage: SecureStorage = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
