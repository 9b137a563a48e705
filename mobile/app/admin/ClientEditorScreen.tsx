import { clientInput, type Client } from '@patrol/core';
import type { ReactElement } from 'react';
import { PropertyRow } from '@/components/admin/PropertyRow';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { RetireButton } from '@/components/admin/RetireButton';
import { SaveBar } from '@/components/admin/SaveBar';
import { BoundText } from '@/components/forms';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, Screen, Section } from '@/components/ui';
import { usePropertyList } from '@/lib/hooks/admin/useSetupLists';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import type { ScreenProps } from '../navigation/routes';

const SHOWN = 5;

function ClientProperties({ client }: { client: Client }): ReactElement {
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
        <NoRecords compact icon="apartment" title="No properties yet." />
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

function ClientForm({ client }: { client?: Local<'client'> }): ReactElement {
  const navigation = useAppNavigation();
  const create = useAction(createSetup<'client'>);
  const edit = useAction(editSetup<'client'>, 'Client saved');
  const { form, saveChanges, leave } = useEditorForm(
    clientInput,
    client ?? { name: '', contactNote: '' },
  );

  const save = form.handleSubmit(async (values) => {
    if (client) return saveChanges(values, (changes) => edit('client', client.id, changes));
    const addedId = await create('client', values);
    leave(() => navigation.popTo('Clients', { addedId }));
  });

  return (
    <Screen
      title={client ? 'Edit client' : 'New client'}
      footer={<SaveBar label="Save client" errors={form.formState.errors} onPress={save} />}
    >
      {client && <RecordNotices record={client} />}
      <BoundText
        control={form.control}
        name="name"
        label="Name"
        keypad="name"
        autoFocus={!client}
      />
      <BoundText
        control={form.control}
        name="contactNote"
        label="Contact note"
        hint="Only supervisors see this."
        optional
        multiline
        lines={3}
      />
      {client && <ClientProperties client={client} />}
      {client && <RetireButton kind="client" record={client} />}
    </Screen>
  );
}

export function ClientEditorScreen({ route }: ScreenProps<'ClientEditor'>): ReactElement {
  const id = route.params?.id;
  if (!id) return <ClientForm />;
  return (
    <RecordGate kind="client" id={id} title="Edit client">
      {(client) => <ClientForm client={client} />}
    </RecordGate>
  );
}
