import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../ports';

const KEY = 'session-token';
// The default class cannot be read while the phone is locked, which is when tracking uploads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
