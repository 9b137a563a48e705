import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../ports';

const KEY = 'session-token';
// The default class cannot be read while the phone is locked, which is when tracking uploads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: (slot = KEY): Promise<string | null> => SecureStore.getItemAsync(slot, OPTIONS),
  write: (token, slot = KEY): Promise<void> => SecureStore.setItemAsync(slot, token, OPTIONS),
  erase: (slot = KEY): Promise<void> => SecureStore.deleteItemAsync(slot, OPTIONS),
};
