import type { ReactElement } from 'react';
import { PropertyRow } from '@/components/admin/PropertyRow';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, List, Screen } from '@/components/ui';
import { usePropertyList } from '@/lib/hooks/admin/useSetupLists';
import type { ScreenProps } from '../navigation/routes';

export function PropertiesScreen({ navigation, route }: ScreenProps<'Properties'>): ReactElement {
  const clientId = route.params?.clientId;
  const { data: properties, error, refetch } = usePropertyList(clientId);
  const add = (): void => navigation.navigate('PropertyEditor', clientId ? { clientId } : {});
  return (
    <Screen
      title="Properties"
      subtitle={clientId && properties?.[0]?.clientName}
      scroll={false}
      footer={<Button large icon="add" label="Add property" onPress={add} />}
    >
      <List
        divided
        items={properties}
        error={error}
        onRetry={refetch}
        keyOf={({ id }) => id}
        search={{
          label: 'Search properties',
          textOf: ({ name, address, clientName }) => `${name} ${address} ${clientName}`,
        }}
        empty={
          <NoRecords
            icon="apartment"
            title="No properties yet."
            message="Add each site that you look after for a client."
          />
        }
        renderItem={(property) => (
          <PropertyRow
            property={property}
            detail={`${property.clientName} · ${property.address}`}
          />
        )}
      />
    </Screen>
  );
}
