export function OpenReports(): null {
  return null;
}
