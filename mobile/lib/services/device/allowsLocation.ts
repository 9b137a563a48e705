import type { LocationAccess } from './types';

export const allowsLocation = ({ permission }: LocationAccess): boolean =>
  permission === 'always' || permission === 'whileUsing';
