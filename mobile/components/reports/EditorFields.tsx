import { countCharacters, LIMITS, needsNarrative, SECOND, type Report } from '@patrol/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Bound, BoundPicker, DateTimeField, Field, TextField } from '@/components/forms';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { useSession } from '@/lib/hooks/account/useSession';
import { useNearestProperties } from '@/lib/hooks/data/usePropertyOptions';
import { useAction } from '@/lib/hooks/ui/useAction';
import { addReportPhoto, removeReportPhoto } from '@/lib/services/work/commands/reports';
import type { ReportContent } from '@/lib/services/work/queries/reports';
import { FieldAt } from './FieldAt';

interface EditorFieldProps {
  form: UseFormReturn<ReportContent>;
  report: Report;
}

export function PropertyField({
  form,
  current,
}: Pick<EditorFieldProps, 'form'> & { current: { id: string; name: string } }): ReactElement {
  const active = useNearestProperties().options ?? [];
  // A property that has been retired since is still the one that the report is about.
  const options = active.some(({ value }) => value === current.id)
    ? active
    : [{ value: current.id, label: current.name }, ...active];
  return (
    <BoundPicker control={form.control} name="propertyId" label="Property" options={options} />
  );
}

function advice(narrative: string): string {
  const excess = countCharacters(narrative) - LIMITS.narrativeCharacters;
  return excess > 0 ? ` Shorten it by ${excess}. All of it is kept on this phone meanwhile.` : '';
}

export function NarrativeField({ form, report }: EditorFieldProps): ReactElement {
  const optional = !needsNarrative(report);
  return (
    <FieldAt path="narrative">
      {(error) => (
        <Bound control={form.control} name="narrative">
          {(field) => (
            <TextField
              {...field}
              multiline
              label="Narrative"
              placeholder={optional ? 'Anything else to tell' : 'What you saw and what you did'}
              lines={optional ? 3 : 6}
              optional={optional}
              counter={LIMITS.narrativeCharacters}
              error={error && error + advice(field.value)}
            />
          )}
        </Bound>
      )}
    </FieldAt>
  );
}

export function PhotosField({ report }: Pick<EditorFieldProps, 'report'>): ReactElement {
  const add = useAction(addReportPhoto);
  const remove = useAction(removeReportPhoto);
  return (
    <Field label="Photos" optional>
      <PhotoStrip
        ids={report.photoIds ?? []}
        onAdd={(shot) => add(report.id, shot)}
        onRemove={(photoId) => remove(report.id, photoId)}
      />
    </Field>
  );
}

export function TimeField({ form, report }: EditorFieldProps): ReactElement {
  const { clock } = useSession();
  return (
    <FieldAt path="occurredAt">
      {(error) => (
        <Bound control={form.control} name="occurredAt">
          {({ value, onChange }) => (
            <DateTimeField
              label="Time"
              hint={
                report.timeTyped ? 'The report will say that this time was typed in.' : undefined
              }
              now={clock.now}
              value={value}
              error={error}
              onChange={(time) => {
                const isNow = time !== null && Math.abs(Date.parse(time) - clock.now()) < SECOND;
                form.setValue('timeTyped', !isNow);
                onChange(time ?? '');
              }}
            />
          )}
        </Bound>
      )}
    </FieldAt>
  );
}
