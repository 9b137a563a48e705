import { isAhead, MINUTE } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { PickerField } from '@/components/forms';
import { UncoveredCard } from '@/components/plan/UncoveredCard';
import { Button, Notice, Screen } from '@/components/ui';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import type { Local } from '@/lib/services/store/records';
import { editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Uncovered visit';

const WITHDRAW = {
  title: 'Withdraw this visit?',
  message: 'It does not count as missed, and you can put it back until its window closes.',
  confirmLabel: 'Withdraw',
};

function Uncovered({ visit }: { visit: Local<'uncovered'> }): ReactElement {
  const { id, beatId, beatDate: date, withdrawn, propertyId } = visit;
  const navigation = useAppNavigation();
  const now = useServerNow(MINUTE);
  const [officerId, setOfficerId] = useState(visit.officerId);
  const officers = useUserOptions([]);
  const edit = useAction(editSetup<'uncovered'>, 'Visit changed');
  const ahead = isAhead(visit, now);

  async function change(changes: {
    officerId?: string | null;
    withdrawn?: boolean;
  }): Promise<void> {
    if (changes.withdrawn && !(await confirm(WITHDRAW))) return;
    await edit('uncovered', id, changes);
    navigation.goBack();
  }

  function mainStep(): ReactElement {
    if (!ahead) {
      const assign = (): void => navigation.navigate('AssignmentEditor', { propertyId });
      return <Button large icon="add" label="Assign a new patrol" onPress={assign} />;
    }
    return withdrawn ? (
      <Button large icon="undo" label="Put back" onPress={() => change({ withdrawn: false })} />
    ) : (
      <Button
        large
        icon="check"
        label="Assign visit"
        disabled={!officerId}
        onPress={() => change({ officerId })}
      />
    );
  }

  return (
    <Screen title={TITLE} footer={mainStep()}>
      {visit.syncState !== 'local' && <RecordNotices record={visit} />}
      <UncoveredCard visit={visit} now={now} />
      {!ahead && !withdrawn && (
        <Notice message="Its window closed with no officer, so it counts as missed." />
      )}
      {ahead && !withdrawn && (
        <>
          <PickerField
            label="Officer"
            hint="For this visit alone."
            options={officers}
            value={officerId}
            onChange={setOfficerId}
          />
          {beatId && date ? (
            <Button
              variant="outlined"
              icon="swap-horiz"
              label="Cover the whole night"
              onPress={() => navigation.replace('Cover', { beatId, date })}
            />
          ) : null}
          <Button
            variant="outlined"
            icon="event-busy"
            label="Withdraw visit"
            onPress={() => change({ withdrawn: true })}
          />
        </>
      )}
    </Screen>
  );
}

export function UncoveredVisitScreen({
  navigation,
  route,
}: ScreenProps<'UncoveredVisit'>): ReactElement {
  const { id } = route.params;
  const isGone = useRecord('uncovered', id).data === null;
  if (useRecord('assignment', id).data && isGone) {
    const open = (): void => navigation.replace('PatrolDetail', { id });
    return (
      <Screen title={TITLE}>
        <Notice
          message="This visit has an officer now."
          action={{ label: 'Open it', onPress: open }}
        />
      </Screen>
    );
  }
  return (
    <RecordGate kind="uncovered" id={id} title={TITLE}>
      {(visit) => <Uncovered visit={visit} />}
    </RecordGate>
  );
}
