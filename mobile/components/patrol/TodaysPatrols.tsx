export function TodaysPatrols(): null {
  return null;
}
