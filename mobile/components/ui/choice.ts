import type { IconName } from './Icon';

export interface Option<V extends string = string> {
  value: V;
  label: string;
  /** A second line, shown in a picker's list. */
  detail?: string;
  icon?: IconName;
}

export type Choice<V extends string> =
  | { multiple?: false; value: V | null | undefined; onChange: (value: V) => void }
  | { multiple: true; value: readonly V[] | undefined; onChange: (value: V[]) => void };

export function isChosen<V extends string>(choice: Choice<V>, value: V): boolean {
  return choice.multiple ? (choice.value ?? []).includes(value) : choice.value === value;
}

export function choose<V extends string>(choice: Choice<V>, value: V): void {
  if (!choice.multiple) return choice.onChange(value);
  const others = (choice.value ?? []).filter((chosen) => chosen !== value);
  choice.onChange(isChosen(choice, value) ? others : [...others, value]);
}

export const optionsOf = <V extends string>(labels: Record<V, string>): Option<V>[] =>
  (Object.keys(labels) as V[]).map((value) => ({ value, label: labels[value] }));
