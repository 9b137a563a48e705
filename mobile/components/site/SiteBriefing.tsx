import type { Property } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Detail, IconButton, ListRow, Notice, Stack } from '@/components/ui';
import { dial } from '@/lib/services/device/dialler';
import { PropertyNotice } from './PropertyNotice';

interface SiteBriefingProps {
  property: Property | null | undefined;
}

/** A property's private details, as far as this user holds them. With none, it draws nothing. */
export function SiteBriefing({ property }: SiteBriefingProps): ReactElement | null {
  if (!property) return null;
  const { accessNotes, keyNumber, hazards, notice, contacts = [] } = property;
  const hasAccess = Boolean(accessNotes || keyNumber || contacts.length);
  if (!hasAccess && !hazards && !notice) return null;
  return (
    <Stack>
      {notice && <PropertyNotice property={property} />}
      {hazards ? <Notice icon="warning-amber" title="Hazards" message={hazards} /> : null}
      {hasAccess && (
        <Card filled gap="md">
          {accessNotes ? <Detail label="Access notes" value={accessNotes} /> : null}
          {keyNumber ? <Detail label="Key number" value={keyNumber} /> : null}
          {contacts.length > 0 && (
            <Detail label={contacts.length > 1 ? 'Contacts, in calling order' : 'Contact'}>
              {contacts.map(({ name, phone }, index) => (
                <ListRow
                  key={index}
                  title={name}
                  detail={phone}
                  actions={
                    <IconButton
                      outlined
                      icon="call"
                      label={`Call ${name}`}
                      onPress={() => dial(phone)}
                    />
                  }
                />
              ))}
            </Detail>
          )}
        </Card>
      )}
    </Stack>
  );
}
