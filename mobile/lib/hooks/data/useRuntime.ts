import { createContext, useContext } from 'react';
import type { Runtime } from '@/lib/services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The app has not finished starting.');
  return runtime;
}
