export function OpenAlarms(): null {
  return null;
}
