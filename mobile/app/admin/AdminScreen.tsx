import { Fragment, type ReactElement } from 'react';
import { FirstClient } from '@/components/admin/FirstClient';
import { LastBackup } from '@/components/admin/LastBackup';
import { Button, Divider, ListRow, Screen, Section, Stack, type IconName } from '@/components/ui';
import { useRecords } from '@/lib/hooks/data/useRecords';
import type { ScreenProps } from '../navigation/routes';

const MENU = {
  Operations: [
    { to: 'PatrolBoard', title: 'Patrols', icon: 'directions-walk' },
    { to: 'Week', title: 'Beats', icon: 'calendar-view-week' },
    { to: 'AssignmentEditor', title: 'Assign patrol', icon: 'event' },
    { to: 'Dispatch', title: 'Dispatch alarm', icon: 'campaign' },
    { to: 'ReviewQueue', title: 'Report review', icon: 'rate-review' },
    { to: 'ClientServices', title: 'Services by client', icon: 'summarize' },
  ],
  'Set-up': [
    { to: 'Clients', title: 'Clients', icon: 'business-center' },
    { to: 'Properties', title: 'Properties', icon: 'apartment' },
    { to: 'Closures', title: 'Holidays and suspensions', icon: 'event-busy' },
    { to: 'Checklists', title: 'Checklists', icon: 'checklist' },
    { to: 'Company', title: 'Company', icon: 'settings' },
    { to: 'Users', title: 'Users', icon: 'group' },
  ],
} as const satisfies Record<string, { to: string; title: string; icon: IconName }[]>;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { data: clients, isPending } = useRecords('client', { limit: 1 });
  // Shown sooner, the menu would jump from under a finger when the first step appears above it.
  if (isPending) return <Screen title="Admin" />;

  const isNew = clients?.length === 0;
  const addClient = (): void => navigation.navigate('ClientEditor');
  return (
    <Screen
      title="Admin"
      footer={isNew && <Button large icon="add" label="Add client" onPress={addClient} />}
    >
      {isNew && <FirstClient />}
      {Object.entries(MENU).map(([heading, entries]) => (
        <Section key={heading} title={heading}>
          <Stack gap="none">
            {entries.map(({ to, title, icon }, index) => (
              <Fragment key={to}>
                {index > 0 && <Divider />}
                <ListRow icon={icon} title={title} onPress={() => navigation.navigate(to)} />
              </Fragment>
            ))}
          </Stack>
        </Section>
      ))}
      <Section title="Backups">
        <LastBackup />
      </Section>
    </Screen>
  );
}
