/** A short text field of something that may be anything, to name it in a refusal. */
export function textField(item: unknown, name: string): string | null {
  const value: unknown = typeof item === 'object' && item ? Reflect.get(item, name) : null;
  return typeof value === 'string' && value.length <= 100 ? value : null;
}
