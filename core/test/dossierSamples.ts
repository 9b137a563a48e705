import {
  ALARM_ACTION_INPUTS,
  applyAlarmAction,
  judgeScan,
  MINUTE,
  newAlarm,
  newAssignment,
  newReport,
  offsetM,
  reportInput,
  scanInput,
  skipInput,
  toInstant,
  type Actor,
  type Alarm,
  type AlarmActionName,
  type Checkpoint,
  type DatedAlarmAction,
  type Photo,
  type Report,
  type ReportDossier,
  type Scan,
  type Skip,
} from '../src';

export const NIGHT = Date.parse('2027-01-05T22:00:00Z');
export const minute = (minutes: number): string => toInstant(NIGHT + minutes * MINUTE);
export const id = (serial: number): string =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const PROPERTY = {
  id: id(1),
  name: 'North Depot',
  address: '1 Example Road',
  lat: 52,
  lng: 13,
};
export const OFFICER: Actor = { id: id(2), displayName: 'Test Officer', role: 'officer' };
export const SUPERVISOR: Actor = { id: id(3), displayName: 'Test Supervisor', role: 'supervisor' };

/** An incident, approved two hours into the night. */
export const sampleReport = (fields: Partial<Report> = {}): Report => ({
  ...newReport(
    id(4),
    reportInput.parse({
      type: 'incident',
      authorId: OFFICER.id,
      propertyId: PROPERTY.id,
      occurredAt: minute(0),
    }),
  ),
  status: 'approved',
  number: 12,
  version: 1,
  submittedAt: minute(60),
  reviewedAt: minute(120),
  reviewedByName: SUPERVISOR.displayName,
  ...fields,
});

export const sampleDossier = (
  report: Partial<Report> = {},
  rest: Partial<ReportDossier> = {},
): ReportDossier => ({
  report: sampleReport(report),
  authorName: OFFICER.displayName,
  clientName: 'Example Logistics',
  property: PROPERTY,
  assignment: null,
  checkpoints: [],
  scans: [],
  alarm: null,
  interruptions: [],
  photos: [],
  linkedReportIds: [],
  partial: false,
  ...rest,
});

export const samplePhoto = (photoId: string, fields: Partial<Photo> = {}): Photo => ({
  id: photoId,
  reportId: id(4),
  scanId: null,
  assignmentId: null,
  takenAt: minute(5),
  lat: null,
  lng: null,
  userId: OFFICER.id,
  remotePath: `/photos/${photoId}`,
  updatedAt: minute(61),
  ...fields,
});

const sampleCheckpoint = (order: number): Checkpoint => ({
  id: id(1000 + order),
  propertyId: PROPERTY.id,
  label: `Door ${order}`,
  ...offsetM(PROPERTY, order * 100, 0),
  radiusM: 30,
  order,
  instruction: null,
  active: true,
  createdAt: minute(-60),
  updatedAt: minute(-60),
});

export function sampleScan(
  order: number,
  minutes: number,
  fields: Partial<Scan> = {},
  offM: number = 5,
): Scan {
  const checkpoint = sampleCheckpoint(order);
  const input = scanInput.parse({
    assignmentId: id(5),
    checkpointId: checkpoint.id,
    scannedAt: minute(minutes),
    ...offsetM(checkpoint, 0, offM),
    accuracyM: 8,
    ...fields,
  });
  return {
    id: id(10_000 + minutes),
    userId: OFFICER.id,
    updatedAt: minute(minutes),
    ...input,
    ...judgeScan(input, checkpoint),
    ...fields,
  };
}

export const sampleSkip = (order: number, reason: string): Skip =>
  skipInput.parse({
    id: id(2000 + order),
    checkpointId: sampleCheckpoint(order).id,
    at: minute(30),
    reason,
  });

/** A finished run of so many checkpoints. */
export function patrolDossier(count: number, scans: Scan[], skips: Skip[] = []): ReportDossier {
  const checkpoints = Array.from({ length: count }, (_, index) => sampleCheckpoint(index + 1));
  const plan = {
    propertyId: PROPERTY.id,
    officerId: OFFICER.id,
    dueFrom: minute(0),
    dueTo: minute(90),
    withdrawn: false,
  };
  const assignment = {
    ...newAssignment(id(5), plan, minute(-60)),
    startedAt: minute(0),
    completedAt: minute(40),
    checkpointIds: checkpoints.map((checkpoint) => checkpoint.id),
    skips,
  };
  return sampleDossier(
    { type: 'patrol', assignmentId: assignment.id },
    { assignment, checkpoints, scans },
  );
}

type SampleAction = [minutes: number, name: AlarmActionName, input: object];

export const step = (minutes: number, status: string, input: object = {}): SampleAction => [
  minutes,
  'status',
  { status, ...input },
];

export function sampleAlarm(...actions: SampleAction[]): Alarm {
  const dispatch = {
    propertyId: PROPERTY.id,
    type: 'intrusion',
    assignedTo: OFFICER.id,
    note: 'Key safe 4711',
    createdAt: null,
  } as const;
  return actions.reduce(
    (alarm, [minutes, name, input], index) => {
      const action = {
        name,
        ...ALARM_ACTION_INPUTS[name].parse(input),
        changeId: id(3000 + index),
        at: minute(minutes),
      } as DatedAlarmAction;
      return applyAlarmAction(alarm, action, {
        actor: name === 'status' ? OFFICER : SUPERVISOR,
        property: PROPERTY,
      });
    },
    newAlarm(id(6), dispatch, SUPERVISOR, minute(0)),
  );
}
