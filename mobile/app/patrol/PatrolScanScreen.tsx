import {
  countCharacters,
  describeDistance,
  flagLabels,
  LIMITS,
  type Checkpoint,
  type Scan,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { Field, TextField } from '@/components/forms';
import { Cautions } from '@/components/patrol/Cautions';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, Notice, Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useTypedNote } from '@/lib/hooks/patrol/usePatrol';
import { useReportIncident } from '@/lib/hooks/patrol/usePatrolActions';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSavedAsTyped } from '@/lib/hooks/ui/useSavedAsTyped';
import { useSession } from '@/lib/hooks/account/useSession';
import { addScanPhoto, removeScanPhoto, setScanNote } from '@/lib/services/work/commands/patrols';
import { timeOfDay } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

const LONG_NOTE = `All of it is saved. What is past ${LIMITS.noteCharacters} characters joins the report's narrative when you submit.`;

function Remarks({
  scan,
  checkpoint,
  typed,
}: {
  typed: string;
  scan: Scan;
  checkpoint: Checkpoint | null;
}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const note = useSavedAsTyped(typed, (text) => setScanNote(session, scan.id, text));
  const addPhoto = useAction(addScanPhoto);
  const removePhoto = useAction(removeScanPhoto);
  const reportIncident = useReportIncident();

  async function done(): Promise<void> {
    if (note.error) await setScanNote(session, scan.id, note.value);
    navigation.goBack();
  }

  return (
    <Screen
      title={checkpoint?.label ?? 'Checkpoint'}
      subtitle={`Checked in ${timeOfDay(scan.scannedAt)}, ${scan.proof === 'tag' || scan.distanceM === null ? 'by tag' : `${describeDistance(scan.distanceM)} away`}`}
      footer={<Button large icon="check" label="Done" onPress={done} />}
    >
      <Cautions cautions={flagLabels(scan.flags)} />
      {checkpoint?.instruction ? (
        <Notice icon="checklist" message={checkpoint.instruction} />
      ) : null}
      <TextField
        {...note}
        label="Note"
        hint={
          countCharacters(note.value) > LIMITS.noteCharacters
            ? LONG_NOTE
            : 'Saved as you type. It goes into the patrol report.'
        }
        multiline
        lines={4}
        counter={LIMITS.noteCharacters}
      />
      <Field label="Photos">
        <PhotoStrip
          ids={scan.photoIds}
          onAdd={(shot) => addPhoto(scan.id, shot)}
          onRemove={(id) => removePhoto(scan.id, id)}
        />
      </Field>
      {checkpoint && (
        <Button
          variant="outlined"
          icon="report-problem"
          label="Report an incident"
          onPress={() => reportIncident(checkpoint.propertyId, checkpoint.id)}
        />
      )}
    </Screen>
  );
}

/** The note and photos of one check-in. */
export function PatrolScanScreen({ route }: ScreenProps<'PatrolScan'>): ReactElement {
  const { data: scan, error } = useRecord('scan', route.params.id);
  const checkpoint = useRecord('checkpoint', scan?.checkpointId).data ?? null;
  const typed = useTypedNote(route.params.id);
  if (!scan || typed === undefined) return <PatrolAbsent loading={scan !== null} error={error} />;
  return <Remarks scan={scan} checkpoint={checkpoint} typed={typed} />;
}
