import {
  DAY,
  MINUTE,
  MOST_CONTACTS,
  toInstant,
  type Property,
  type propertyInput,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { BoundText, BoundTime } from '@/components/forms';
import { NoticeReaders } from '@/components/site/PropertyNotice';
import { Button, Card, IconButton, Row, Text } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';

type Values = z.input<typeof propertyInput>;

/** What the form holds for a property that has none of these. */
export const NO_BRIEFING = { contacts: [], keyNumber: null, hazards: null, notice: null };

const USUAL_NOTICE_MS = 14 * DAY;

function ContactFields(): ReactElement {
  const { control } = useFormContext<Values>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const contact = `contact ${index + 1}`;
        return (
          <Card key={id} gap="md">
            <Row gap="none">
              <Text variant="strong" grow>{`Contact ${index + 1}`}</Text>
              <IconButton
                icon="arrow-upward"
                label={`Call ${contact} sooner`}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="delete-outline"
                label={`Remove ${contact}`}
                onPress={() => remove(index)}
              />
            </Row>
            <BoundText
              control={control}
              name={`contacts.${index}.name`}
              label="Who to ask for"
              keypad="name"
            />
            <BoundText
              control={control}
              name={`contacts.${index}.phone`}
              label="Telephone"
              keypad="phone"
            />
          </Card>
        );
      })}
      {fields.length < MOST_CONTACTS && (
        <Button
          variant="outlined"
          icon="person-add"
          label="Add contact"
          onPress={() => append({ name: '', phone: '' })}
        />
      )}
    </>
  );
}

function NoticeFields({ property }: { property?: Property }): ReactElement {
  const { control, setValue, unregister } = useFormContext<Values>();
  const { clock } = useSession();

  function add(): void {
    const now = clock.now() - (clock.now() % MINUTE);
    const notice = { text: '', from: toInstant(now), until: toInstant(now + USUAL_NOTICE_MS) };
    setValue('notice', notice, { shouldDirty: true });
  }

  function remove(): void {
    unregister('notice', { keepDefaultValue: true });
    setValue('notice', null, { shouldDirty: true });
  }

  if (!useWatch({ control, name: 'notice' })) {
    return <Button variant="outlined" icon="push-pin" label="Add notice" onPress={add} />;
  }
  return (
    <Card gap="md">
      <BoundText
        control={control}
        name="notice.text"
        label="Notice"
        hint="Officers confirm that they have read it, and again if you change the words."
        multiline
        lines={3}
      />
      <BoundTime control={control} name="notice.from" label="Show from" hideNow />
      <BoundTime control={control} name="notice.until" label="Show until" hideNow />
      {property?.notice && <NoticeReaders property={property} />}
      <Button variant="plain" label="Remove notice" onPress={remove} />
    </Card>
  );
}

/** The private details of a property, within the property's form. */
export function BriefingFields({ property }: { property?: Property }): ReactElement {
  const { control } = useFormContext<Values>();
  return (
    <>
      <BoundText control={control} name="keyNumber" label="Key number" keypad="code" optional />
      <BoundText control={control} name="hazards" label="Hazards" optional multiline lines={2} />
      <ContactFields />
      <NoticeFields property={property} />
    </>
  );
}
