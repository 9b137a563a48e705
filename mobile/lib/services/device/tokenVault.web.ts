import type { TokenVault } from '../ports';

const KEY = 'patrol.session-token';

export const tokenVault: TokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  erase: async (): Promise<void> => localStorage.removeItem(KEY),
};
