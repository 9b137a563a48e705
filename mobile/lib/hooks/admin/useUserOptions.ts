import type { Option } from '@/components/ui';
import { useUserList } from './useSetupLists';

/** Who can be given work, and those of `named` who have been disabled since. */
export function useUserOptions(named: string[]): Option[] {
  return (useUserList().data ?? [])
    .filter(({ id, active }) => active || named.includes(id))
    .map(({ id, displayName, email, active }) => ({
      value: id,
      label: active ? displayName : `${displayName} (disabled)`,
      detail: email,
    }));
}
