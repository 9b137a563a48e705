import { describeWeekdays, WEEKDAY_NAMES } from '@patrol/core';
import type { ReactElement } from 'react';
import { FieldError, PickerField, type Binding } from '@/components/forms';
import { Grid, Notice } from '@/components/ui';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import type { Plan } from '@/lib/services/work/queries/plan';
import { officerName } from './words';

/** Stands for null among a picker's options. */
export const NOBODY = { value: 'nobody', label: 'Nobody' };
export const idOrNull = (value: string): string | null => (value === NOBODY.value ? null : value);

type Rota = (string | null)[];

/** "Ada also has South on Monday and Friday." */
const doublesOf = (plan: Plan, rota: Rota, beatId: string | undefined): string[] =>
  plan.beats
    .filter(({ id, active }) => active && id !== beatId)
    .flatMap((other) =>
      [...new Set(rota)].flatMap((id) => {
        const days = rota.flatMap((one, day) =>
          id && one === id && other.officerIds[day] === id ? day + 1 : [],
        );
        if (!days.length) return [];
        return `${officerName(plan, id)} also has ${other.name} ${describeWeekdays(days)}.`;
      }),
    );

interface RotaFieldProps extends Binding<Rota | undefined> {
  plan: Plan;
  beatId?: string;
}

/** A beat's officer for each weekday. */
export function RotaField({
  plan,
  beatId,
  value = [],
  onChange,
  error,
}: RotaFieldProps): ReactElement {
  const options = [...(useUserOptions(value.flatMap((id) => id ?? [])) ?? []), NOBODY];
  const doubles = doublesOf(plan, value, beatId);
  return (
    <>
      <PickerField
        label="Officer, all week"
        hint="Then change the days that differ."
        placeholder={value.some(Boolean) ? 'Differs by day' : undefined}
        options={options}
        value={new Set(value).size === 1 ? value[0] : null}
        onChange={(id: string) => onChange(value.map(() => idOrNull(id)))}
      />
      <Grid>
        {WEEKDAY_NAMES.map((name, day) => (
          <PickerField
            key={name}
            label={name}
            placeholder={NOBODY.label}
            options={options}
            value={value[day]}
            onChange={(id: string) =>
              onChange(value.map((old, at) => (at === day ? idOrNull(id) : old)))
            }
          />
        ))}
      </Grid>
      <FieldError message={error} />
      {doubles.length > 0 && (
        <Notice tone="warning" title="One officer on two beats" message={doubles.join('\n')} />
      )}
    </>
  );
}
