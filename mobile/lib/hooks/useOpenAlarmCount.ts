export function useOpenAlarmCount(): number {
  return 0;
}
