import type { ReactElement } from 'react';
import { FirstClient } from '@/components/admin/FirstClient';
import { RecordMarks } from '@/components/admin/RecordMarks';
import { Button, List, ListRow, Notice, Screen } from '@/components/ui';
import { useClientList } from '@/lib/hooks/admin/useSetupLists';
import type { ScreenProps } from '../navigation/routes';

const describeCount = (count: number): string =>
  `${count || 'No'} ${count === 1 ? 'property' : 'properties'}`;

export function ClientsScreen({ navigation, route }: ScreenProps<'Clients'>): ReactElement {
  const { data: clients, error, refetch } = useClientList();
  const added = clients?.find(({ id }) => id === route.params?.addedId);
  const add = (): void => navigation.navigate('ClientEditor');
  return (
    <Screen
      title="Clients"
      scroll={false}
      footer={<Button large icon="add" label="Add client" onPress={add} />}
    >
      <List
        divided
        items={clients}
        error={error}
        onRetry={refetch}
        keyOf={({ id }) => id}
        search={{ label: 'Search clients', textOf: ({ name }) => name }}
        empty={<FirstClient />}
        header={
          added?.active &&
          added.propertyCount === 0 && (
            <Notice
              icon="check-circle-outline"
              title="Client added"
              message="Next, add its first property."
              action={{
                label: 'Add property',
                icon: 'add',
                onPress: () => navigation.navigate('PropertyEditor', { clientId: added.id }),
              }}
            />
          )
        }
        renderItem={(client) => (
          <ListRow
            title={client.name}
            detail={describeCount(client.propertyCount)}
            onPress={() => navigation.navigate('ClientEditor', { id: client.id })}
          >
            <RecordMarks record={client} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
