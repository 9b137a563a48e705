import { getUptimeAsync } from 'expo-device';

/** The system is asked once, since it answers only later. The runtime's own count goes on from there. */
export async function openUptime(): Promise<() => number> {
  const atStart = (await getUptimeAsync()) - performance.now();
  return () => atStart + performance.now();
}
