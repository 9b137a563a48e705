import { addDays, describeDate, nextDates, type LocalDate, type Recurrence } from '@patrol/core';
import type { ReactElement } from 'react';
import { PickerField, type Binding } from '@/components/forms';

const OFFERED = 366;

interface SkipDatesFieldProps extends Binding<LocalDate[] | undefined> {
  /** Undefined while the form does not make one. */
  schedule: Recurrence | undefined;
  today: LocalDate;
}

/** Offers only dates on which the schedule would run, so a skipped date always means something. */
export function SkipDatesField({ schedule, today, ...field }: SkipDatesFieldProps): ReactElement {
  const value = field.value ?? [];
  // Yesterday's window may still be open.
  const first = addDays(today, -1);
  const runs = schedule ? nextDates({ ...schedule, skipDates: [] }, [], first, OFFERED) : [];
  const dates = [...new Set([...runs, ...value.filter((date) => date >= first)])].sort();
  return (
    <PickerField
      label="Dates to skip"
      optional
      multiple
      placeholder="None"
      emptyText="Fill in the weekdays and dates first."
      options={dates.map((date) => ({ value: date, label: describeDate(date, true) }))}
      {...field}
      value={value}
    />
  );
}
