import { SERVICE_RESULT_LABELS } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { ChipsField, TextField } from '@/components/forms';
import { FieldAt, useHasIssue } from '@/components/reports/FieldAt';
import { Button, optionsOf } from '@/components/ui';
import type { ServiceFormProps } from './serviceForm';

const RESULTS = optionsOf(SERVICE_RESULT_LABELS);
const CONTACTS = [
  ['requestedBy', 'Asked for by'],
  ['clientReference', "Client's reference"],
  ['notified', 'Who was told'],
] as const;

interface ServiceTextProps {
  label: string;
  optional?: boolean;
  multiline?: boolean;
  form: ServiceFormProps;
  name: 'resultReason' | (typeof CONTACTS)[number][0];
}

function ServiceText({ form, name, ...field }: ServiceTextProps): ReactElement {
  return (
    <FieldAt path={`service.${name}`}>
      {(error) => (
        <TextField
          {...field}
          lines={2}
          value={form.service[name]}
          onChange={(text) => form.change(() => ({ [name]: text }))}
          error={error}
        />
      )}
    </FieldAt>
  );
}

export function ServiceResultField(form: ServiceFormProps): ReactElement {
  const { result } = form.service;
  const hasIssue = useHasIssue();
  return (
    <>
      <FieldAt path="service.result">
        {(error) => (
          <ChipsField
            fill
            label="Result"
            options={RESULTS}
            value={result}
            onChange={(chosen) => form.change(() => ({ result: chosen }))}
            error={error}
          />
        )}
      </FieldAt>
      {(result && result !== 'done') || hasIssue('service.resultReason') ? (
        <ServiceText multiline form={form} name="resultReason" label="Reason" />
      ) : null}
    </>
  );
}

/** Rarely needed, so folded away until asked for or filled in. */
export function ServiceContacts(form: ServiceFormProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (!open && CONTACTS.some(([name]) => form.service[name])) setOpen(true);
  if (!open) {
    return (
      <Button
        variant="outlined"
        icon="add"
        label="Requester and reference"
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      {CONTACTS.map(([name, label]) => (
        <ServiceText key={name} optional form={form} name={name} label={label} />
      ))}
    </>
  );
}
