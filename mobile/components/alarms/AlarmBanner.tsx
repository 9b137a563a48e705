export function AlarmBanner(): null {
  return null;
}
