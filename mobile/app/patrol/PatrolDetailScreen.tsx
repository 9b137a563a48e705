import {
  canBeExcused,
  checkpointsAsWalked,
  generatedReportId,
  isEditable,
  isPast,
  isPatrol,
  workOf,
  isWalkable,
  LIMITS,
  patrolFacts,
  patrolState,
  REPORT_STATUS_LABELS,
  SECOND,
  tallyScans,
  unstartedRun,
  type EarlierRun,
  type Instant,
} from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { Cautions } from '@/components/patrol/Cautions';
import { PHASE_PILLS } from '@/components/patrol/icons';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { PatrolRecord } from '@/components/patrol/PatrolRecord';
import { WalkMap } from '@/components/patrol/WalkMap';
import { UploadPill } from '@/components/sync/UploadPill';
import {
  Button,
  Card,
  Detail,
  Divider,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  type Action,
} from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useOpenPatrol } from '@/lib/hooks/patrol/useOpenPatrol';
import { usePatrol, type PatrolData } from '@/lib/hooks/patrol/usePatrol';
import { useSupervisorSteps } from '@/lib/hooks/plan/useSupervisorSteps';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { finishPatrol } from '@/lib/services/work/commands/patrols';
import { excuseMiss } from '@/lib/services/work/commands/setup';
import { openServiceReport } from '@/lib/services/work/commands/visits';
import { askText } from '@/lib/stores/dialog';
import { dayAndTime } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

function PatrolSummary(patrol: PatrolData & { approvedAt: Instant | null }): ReactElement {
  const { labelOf } = useServiceKinds();
  const { assignment, scans } = patrol;
  const now = useServerNow(15 * SECOND);
  const officer = useRecord('user', assignment.officerId).data;
  const { phase, label } = patrolState(assignment, tallyScans(assignment, scans), now);
  const { icon, tone } = PHASE_PILLS[phase];
  const [result, ...facts] = patrolFacts(patrol, (at) => dayAndTime(at, now), now);
  const unsent = [assignment, ...scans].find(({ syncState }) => syncState !== 'synced');
  return (
    <Card>
      <Text variant="heading">{officer?.displayName ?? 'Officer'}</Text>
      <Row wrap>
        {!isPatrol(assignment) && <Pill label={labelOf(workOf(assignment))} icon="build" />}
        <Pill label={label} icon={icon} tone={tone} />
        {unsent && <UploadPill state={unsent.syncState} />}
      </Row>
      <Cautions cautions={result?.cautions ?? []} />
      {result?.detail ? <Detail label="Reason for finishing early" value={result.detail} /> : null}
      {assignment.excuse && <Detail label="Why it was excused" value={assignment.excuse.reason} />}
      {assignment.closed && (
        <Detail
          label={`${assignment.closed.officerId ? 'Handed over' : 'Closed'} by ${assignment.closed.byName}`}
          value={[dayAndTime(assignment.closed.at, now), assignment.closed.reason]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {facts.map((fact) => (
        <Stack key={fact.label} gap="xs">
          <Detail inline label={fact.label} value={fact.value} />
          <Cautions cautions={fact.cautions} />
        </Stack>
      ))}
    </Card>
  );
}

/** One officer's walk: its result, where they went, and each checkpoint. */
function Walk({ data: present }: { data: PatrolData }): ReactElement {
  const data = useMemo(() => {
    const { assignment, checkpoints, scans } = present;
    return { ...present, checkpoints: checkpointsAsWalked(assignment, checkpoints, scans) };
  }, [present]);
  const { id, officerId, completedAt } = data.assignment;
  const navigation = useAppNavigation();
  const own = useSession().user.id === officerId;
  const report = useRecord('report', generatedReportId(id, officerId)).data;
  const editable = own && (!report || isEditable(report));
  return (
    <>
      <PatrolSummary
        {...data}
        approvedAt={report?.status === 'approved' ? report.reviewedAt : null}
      />
      {isPatrol(data.assignment) && (
        <>
          <WalkMap data={data} />
          <Section title="Checkpoints">
            <PatrolRecord
              dossier={{ ...data, report }}
              onEditScan={
                editable ? (scanId) => navigation.navigate('PatrolScan', { id: scanId }) : undefined
              }
            />
          </Section>
        </>
      )}
      {completedAt && report === null ? (
        <Notice
          message={
            isPatrol(data.assignment)
              ? 'This patrol has no report. Its draft was deleted; the check-ins are kept.'
              : 'This visit has no report. Its draft was deleted; the end and the result are kept.'
          }
        />
      ) : null}
    </>
  );
}

function EarlierWalk({ data, run }: { data: PatrolData; run: EarlierRun }): ReactElement {
  const navigation = useAppNavigation();
  const report = useRecord('report', generatedReportId(data.assignment.id, run.officerId)).data;
  const theirs = useMemo(
    () => ({ ...data, assignment: { ...data.assignment, ...unstartedRun(), ...run } }),
    [data, run],
  );
  return (
    <>
      <Divider />
      <Section
        title="Walked by a former officer"
        action={
          report
            ? {
                label: 'Their report',
                onPress: () => navigation.navigate('Report', { id: report.id }),
              }
            : undefined
        }
      />
      <Walk data={theirs} />
    </>
  );
}

const WHY_EXCUSED = {
  title: 'Excuse this patrol',
  message: 'It stays on record as missed, with your name and reason. Its officer can read them.',
  label: 'Reason',
  choices: ['Called to an alarm', 'Client cancelled', 'No access', 'Assigned by mistake'],
  confirmLabel: 'Excuse',
  maxLength: LIMITS.noteCharacters,
  requiredMessage: 'Say why it is excused.',
};

function useNextSteps({ assignment: patrol }: PatrolData): Action[] {
  const { id, officerId, startedAt, completedAt } = patrol;
  const { user } = useSession();
  const now = useServerNow(15 * SECOND);
  const supervising = useIsSupervisor();
  const navigation = useAppNavigation();
  const report = useRecord('report', generatedReportId(id, officerId)).data;
  const open = useOpenPatrol();
  const remake = useAction((account, visitId: string) =>
    (isPatrol(patrol) ? finishPatrol : openServiceReport)(account, visitId),
  );
  const excuse = useAction(excuseMiss, 'Patrol excused');
  const own = officerId === user.id;
  const steps: Action[] = [];
  if (own && isWalkable(patrol, now)) {
    const label = `${startedAt ? 'Resume' : 'Open'} ${isPatrol(patrol) ? 'patrol' : 'visit'}`;
    steps.push({ label, icon: 'directions-walk', onPress: () => open(patrol) });
  }
  if (report) {
    const label = `Open report (${REPORT_STATUS_LABELS[report.status]})`;
    const onPress = (): void => navigation.navigate('Report', { id: report.id }, { pop: true });
    steps.push({ label, icon: 'description', onPress });
  } else if (own && completedAt && report === null) {
    const onPress = async (): Promise<void> =>
      navigation.navigate('Report', { id: await remake(id) });
    steps.push({ label: 'Make the report again', icon: 'note-add', onPress });
  }
  steps.push(...useSupervisorSteps(patrol, now));
  if (supervising && canBeExcused(patrol, now)) {
    const onPress = async (): Promise<void> => {
      const reason = await askText(WHY_EXCUSED);
      if (reason !== null) await excuse(id, reason);
    };
    steps.push({ label: 'Excuse', icon: 'event-note', onPress });
  }
  if (supervising && !startedAt && isPast(patrol, now)) {
    const { propertyId } = patrol;
    const onPress = (): void => navigation.navigate('AssignmentEditor', { propertyId });
    steps.push({ label: 'Assign a new patrol', icon: 'add', onPress });
  }
  return steps;
}

function Details({ data }: { data: PatrolData }): ReactElement {
  const { assignment, property } = data;
  const [main, ...others] = useNextSteps(data);
  return (
    <Screen
      title={property?.name ?? 'Patrol'}
      subtitle={property?.address}
      footer={
        main && (
          <>
            {others.map((step) => (
              <Button key={step.label} variant="outlined" {...step} />
            ))}
            <Button large {...main} />
          </>
        )
      }
    >
      <Walk data={data} />
      {assignment.earlierRuns
        ?.filter(({ startedAt }) => startedAt)
        .map((run) => (
          <EarlierWalk key={run.officerId} data={data} run={run} />
        ))}
    </Screen>
  );
}

export function PatrolDetailScreen({ route }: ScreenProps<'PatrolDetail'>): ReactElement {
  const { data, error } = usePatrol(route.params.id);
  return data ? (
    <Details data={data} />
  ) : (
    <PatrolAbsent loading={data === undefined} error={error} />
  );
}
