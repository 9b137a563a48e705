/** A page cannot ask for the machine's uptime, so each load counts as a reboot. */
export async function openUptime(): Promise<() => number> {
  const start = performance.now();
  return () => performance.now() - start;
}
