export function defaultServerAddress(): string | null {
  return window.location.origin;
}
