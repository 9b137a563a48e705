import { plural, reportTitle, type Report } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Button, Dialog, Meta, Stack, Text } from '@/components/ui';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useAction } from '@/lib/hooks/ui/useAction';
import { signal } from '@/lib/services/device/signals';
import { submitRoutineDrafts } from '@/lib/services/work/commands/visits';
import { timeOfDay } from '@/lib/utils/dates';

function DraftList({ drafts }: { drafts: Report[] }): ReactElement {
  const properties = useDirectory('property');
  return (
    <Stack gap="sm">
      {drafts.map((draft) => (
        <Stack key={draft.id} gap="none">
          <Text variant="strong">{properties[draft.propertyId]?.name ?? 'A property'}</Text>
          <Meta>{`${reportTitle(draft)} · ${timeOfDay(draft.occurredAt)}`}</Meta>
        </Stack>
      ))}
    </Stack>
  );
}

/** Lists the routine drafts, and submits those and no others. */
export function SubmitDraftsButton(props: { drafts: Report[]; large?: boolean }): ReactElement {
  const { drafts, large } = props;
  const [listed, setListed] = useState<Report[] | null>(null);
  const submit = useAction(submitRoutineDrafts);

  async function submitListed(reports: Report[]): Promise<void> {
    const count = await submit(reports.map(({ id }) => id));
    setListed(null);
    signal('success');
    Toast.show({ type: 'success', text1: `${plural(count, 'report')} submitted` });
  }

  return (
    <>
      <Button
        large={large}
        variant={large ? 'solid' : 'outlined'}
        icon="send"
        label={`Submit ${plural(drafts.length, 'routine report')}`}
        onPress={() => setListed(drafts)}
      />
      {listed && (
        <Dialog
          visible
          title={`Submit ${plural(listed.length, 'report')}?`}
          message="Complete, with nothing to explain. Submitting locks them."
          confirmLabel="Submit"
          onConfirm={() => submitListed(listed)}
          onCancel={() => setListed(null)}
        >
          <DraftList drafts={listed} />
        </Dialog>
      )}
    </>
  );
}
