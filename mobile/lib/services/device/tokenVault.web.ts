import type { TokenVault } from '../ports';

const keyOf = (slot = 'session-token'): string => `patrol.${slot}`;

export const tokenVault: TokenVault = {
  read: async (slot): Promise<string | null> => localStorage.getItem(keyOf(slot)),
  write: async (token, slot): Promise<void> => localStorage.setItem(keyOf(slot), token),
  erase: async (slot): Promise<void> => localStorage.removeItem(keyOf(slot)),
};
