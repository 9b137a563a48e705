import { newService, reportTitle, SERVICE_KINDS, type ReportInput } from '@patrol/core';
import { useRef, useState, type ReactElement } from 'react';
import { TYPE_ICONS } from '@/components/reports/icons';
import { NoRecords } from '@/components/sync/NoRecords';
import {
  Card,
  Divider,
  Grid,
  Icon,
  List,
  ListRow,
  Row,
  Screen,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { useNearestProperties } from '@/lib/hooks/data/usePropertyOptions';
import { useDiscardWhenLeft } from '@/lib/hooks/reports/useDiscardWhenLeft';
import { useAction } from '@/lib/hooks/ui/useAction';
import { createReport } from '@/lib/services/work/commands/reports';
import type { ScreenProps } from '../navigation/routes';

type Subject = Pick<ReportInput, 'type' | 'service'>;

/** The kinds of service are offered at once, which spares every lock-up a tap. */
function TypeChoice({ onChoose }: { onChoose: (subject: Subject) => void }): ReactElement {
  return (
    <Screen title="New report" subtitle="Choose the type">
      <Stack gap="sm">
        <ListRow
          icon={TYPE_ICONS.incident}
          title="Incident"
          detail="Something that happened or was found"
          onPress={() => onChoose({ type: 'incident', service: null })}
        />
        <Divider />
        <ListRow icon={TYPE_ICONS.service} title="Service" detail="Choose its kind" />
        <Grid>
          {SERVICE_KINDS.map(({ key, label, icon }) => (
            <Card
              key={key}
              grow
              accessibilityLabel={label}
              onPress={() => onChoose({ type: 'service', service: newService(key) })}
            >
              <Row grow>
                <Icon name={icon as IconName} size={20} />
                <Text variant="label">{label}</Text>
              </Row>
            </Card>
          ))}
        </Grid>
        <Divider />
        <ListRow
          icon={TYPE_ICONS.patrol}
          title="Patrol note"
          detail="A remark, without check-ins"
          onPress={() => onChoose({ type: 'patrol', service: null })}
        />
      </Stack>
    </Screen>
  );
}

export function NewReportScreen({ navigation }: ScreenProps<'NewReport'>): ReactElement {
  const [subject, setSubject] = useState<Subject | null>(null);
  const { options, locating } = useNearestProperties();
  const create = useAction(createReport);
  const discardWhenLeft = useDiscardWhenLeft();
  // A glove can land on two rows, and must still make one draft.
  const creating = useRef(false);
  if (!subject) return <TypeChoice onChoose={setSubject} />;

  const start = async (propertyId: string): Promise<void> => {
    if (creating.current) return;
    creating.current = true;
    const id = await create({ ...subject, propertyId }).finally(() => (creating.current = false));
    navigation.replace('Report', { id });
    discardWhenLeft(id);
  };
  return (
    <Screen
      title={reportTitle({ ...subject, assignmentId: null })}
      subtitle="Choose the property"
      scroll={false}
      onBack={() => setSubject(null)}
    >
      <List
        divided
        items={locating ? undefined : options}
        keyOf={({ value }) => value}
        search={{ label: 'Search', textOf: ({ label, detail }) => `${label} ${detail}` }}
        empty={
          <NoRecords
            icon="apartment"
            title="No properties yet."
            message="A supervisor adds them under Admin."
          />
        }
        renderItem={({ value, label, detail }) => (
          <ListRow title={label} detail={detail} onPress={() => start(value)} />
        )}
      />
    </Screen>
  );
}
