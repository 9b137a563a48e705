import { codedError, isAndroid, native, world } from './state';

export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function requireAccess(key: string, accessible: number | undefined): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (isAndroid || accessible === undefined) return;
  const { locked, unlockedSinceBoot } = world.device;
  if (!unlockedSinceBoot || (locked && accessible >= WHEN_UNLOCKED)) {
    throw codedError('ERR_KEY_CHAIN', 'User interaction is not allowed.');
  }
}

export const getItemAsync = (key: string) =>
  native(() => {
    const item = world.device.keychain.get(key);
    requireAccess(key, item?.accessible);
    return item?.value ?? null;
  });

export const setItemAsync = (
  key: string,
  value: string,
  options?: { keychainAccessible?: number },
) =>
  native(() => {
    // Overwriting keeps the class that the item was created with.
    const accessible =
      world.device.keychain.get(key)?.accessible ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
    requireAccess(key, accessible);
    world.device.keychain.set(key, { value, accessible });
  });

export const deleteItemAsync = (key: string) =>
  native(() => void world.device.keychain.delete(key));
