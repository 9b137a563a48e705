import type { Client } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, EmptyState, Section } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { usePropertyList } from '@/lib/hooks/admin/useSetupLists';
import { PropertyRow } from './PropertyRow';

const SHOWN = 5;

export function ClientProperties({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const clientId = client.id;
  const { data: properties } = usePropertyList(clientId);
  const add = (): void => navigation.navigate('PropertyEditor', { clientId });
  return (
    <Section
      title="Properties"
      action={client.active ? { label: 'Add property', icon: 'add', onPress: add } : undefined}
    >
      {properties?.length === 0 && (
        <EmptyState compact icon="apartment" title="No properties yet." />
      )}
      {properties?.slice(0, SHOWN).map((property) => (
        <PropertyRow key={property.id} property={property} detail={property.address} />
      ))}
      {properties && properties.length > SHOWN && (
        <Button
          variant="plain"
          label={`All ${properties.length} properties`}
          onPress={() => navigation.navigate('Properties', { clientId })}
        />
      )}
    </Section>
  );
}
