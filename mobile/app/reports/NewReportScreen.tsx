import { reportTitle } from '@patrol/core';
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
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useAction } from '@/lib/hooks/ui/useAction';
import { createReport } from '@/lib/services/work/commands/reports';
import { createServiceReport } from '@/lib/services/work/commands/services';
import type { ScreenProps } from '../navigation/routes';

type Subject = { type: 'incident' | 'patrol' } | { type: 'service'; work: string };

/** The kinds of service are offered at once, which spares every lock-up a tap. */
function TypeChoice({ onChoose }: { onChoose: (subject: Subject) => void }): ReactElement {
  const { kinds } = useServiceKinds();
  return (
    <Screen title="New report" subtitle="Choose the type">
      <Stack gap="sm">
        <ListRow
          icon={TYPE_ICONS.incident}
          title="Incident"
          detail="Something that happened or was found"
          onPress={() => onChoose({ type: 'incident' })}
        />
        <Divider />
        <ListRow icon={TYPE_ICONS.service} title="Service" detail="Choose its kind" />
        <Grid>
          {kinds.map(({ key, label, icon }) => (
            <Card
              key={key}
              grow
              accessibilityLabel={label}
              onPress={() => onChoose({ type: 'service', work: key })}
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
          onPress={() => onChoose({ type: 'patrol' })}
        />
      </Stack>
    </Screen>
  );
}

export function NewReportScreen({ navigation }: ScreenProps<'NewReport'>): ReactElement {
  const [subject, setSubject] = useState<Subject | null>(null);
  const { options, locating } = useNearestProperties();
  const { labelOf } = useServiceKinds();
  const create = useAction(createReport);
  const discardWhenLeft = useDiscardWhenLeft();
  const createService = useAction(createServiceReport);
  // A glove can land on two rows, and must still make one draft.
  const creating = useRef(false);
  if (!subject) return <TypeChoice onChoose={setSubject} />;

  const start = async (propertyId: string): Promise<void> => {
    if (creating.current) return;
    creating.current = true;
    const created =
      subject.type === 'service'
        ? createService(subject.work, propertyId)
        : create({ ...subject, propertyId });
    const id = await created.finally(() => (creating.current = false));
    navigation.replace('Report', { id });
    discardWhenLeft(id);
  };
  return (
    <Screen
      title={
        subject.type === 'service'
          ? labelOf(subject.work)
          : reportTitle({ ...subject, service: null, assignmentId: null })
      }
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
