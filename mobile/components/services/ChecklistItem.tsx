import {
  CHECK_STATE_LABELS,
  describeDemand,
  describeReading,
  LIMITS,
  type ServiceCheck,
  type ServiceKind,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { ChipsField, FieldError, TextField } from '@/components/forms';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { FieldAt } from '@/components/reports/FieldAt';
import { Button, Card, Meta, Stack, optionsOf } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Shot } from '@/lib/services/work/commands/photos';
import { removeReportPhoto } from '@/lib/services/work/commands/reports';
import { addCheckPhoto, openLinkedIncident } from '@/lib/services/work/commands/services';
import type { ServiceFormProps } from './serviceForm';

const STATES = optionsOf(CHECK_STATE_LABELS);
const UNMARKED = { state: 'ok', note: '', photoId: null, incidentId: null } as const;

type ItemProps = ServiceFormProps & { item: ServiceKind['checklist'][number] };

interface MarkedProps extends ItemProps {
  check: ServiceCheck;
  edit: (fields: Partial<ServiceCheck>) => void;
}

function CheckPhoto({ report, save, item, check }: MarkedProps): ReactElement {
  const addPhoto = useAction(addCheckPhoto);
  const removePhoto = useAction(removeReportPhoto);
  const full = (report.photoIds?.length ?? 0) >= LIMITS.photosPerParent;
  // The mark must be stored before a photo can be noted on it.
  const add = (shot: Shot): Promise<string> =>
    save().then(() => addPhoto(report.id, item.key, shot));
  return (
    <FieldAt path={`service.checklist.${item.key}.photoId`}>
      {(error) => (
        <>
          {full && !check.photoId ? (
            <Meta>
              {`The report has its ${LIMITS.photosPerParent} photos. Remove one to add another.`}
            </Meta>
          ) : (
            <PhotoStrip
              max={1}
              ids={check.photoId ? [check.photoId] : []}
              onAdd={check.photoId ? undefined : add}
              onRemove={(photoId) => removePhoto(report.id, photoId)}
            />
          )}
          <FieldError message={error} />
        </>
      )}
    </FieldAt>
  );
}

function Reading({ item, check, edit }: MarkedProps): ReactElement {
  // Said back, since "1,234" is taken for a decimal and not for a thousand.
  const understood = describeReading(item, check.reading);
  return (
    <FieldAt path={`service.checklist.${item.key}.reading`}>
      {(error) => (
        <TextField
          label="Reading"
          keypad="signed"
          maxLength={40}
          unit={item.unit ?? undefined}
          hint={understood ? `Recorded as ${understood}` : 'A number, such as 4.5'}
          value={check.reading}
          onChange={(reading) => edit({ reading })}
          error={error}
        />
      )}
    </FieldAt>
  );
}

/** What goes with a mark: the proof that the item demands, and the account of a problem. */
function MarkDetails(props: MarkedProps): ReactElement | null {
  const { report, save, item, check, edit } = props;
  const navigation = useAppNavigation();
  const linkIncident = useAction(openLinkedIncident);
  const demands = check.state === 'not_applicable' ? null : item.demands;
  // What was noted is printed whatever the mark, so it stays in sight after a change of mind.
  const noted = Boolean(
    check.state === 'problem' || check.note || (check.photoId && item.demands !== 'photo'),
  );
  const hasReading = demands === 'reading' || Boolean(check.reading);
  const hasPhoto = noted || demands === 'photo' || Boolean(check.photoId);
  if (!hasReading && !hasPhoto) return null;

  async function openIncident(): Promise<void> {
    await save();
    navigation.navigate('Report', { id: await linkIncident(report.id, item.key) });
  }

  return (
    <Card filled gap="md" testID={`${noted ? 'problem' : 'proof'}-${item.key}`}>
      {hasReading && <Reading {...props} />}
      {noted && (
        <FieldAt path={`service.checklist.${item.key}.note`}>
          {(error) => (
            <TextField
              multiline
              lines={2}
              label={check.state === 'problem' ? 'What is the problem?' : 'Note'}
              value={check.note}
              onChange={(note) => edit({ note })}
              error={error}
            />
          )}
        </FieldAt>
      )}
      {hasPhoto && <CheckPhoto {...props} />}
      {noted && (
        <Button
          variant="outlined"
          icon="report-problem"
          label={check.incidentId ? 'Open incident' : 'Report as an incident'}
          onPress={openIncident}
        />
      )}
    </Card>
  );
}

export function ChecklistItem(props: ItemProps): ReactElement {
  const { service, change, item } = props;
  const check = service.checklist[item.key];
  const edit = (fields: Partial<ServiceCheck>): void =>
    change(({ checklist }) => ({
      checklist: { ...checklist, [item.key]: { ...UNMARKED, ...checklist[item.key], ...fields } },
    }));
  return (
    <Stack gap="sm">
      <FieldAt path={`service.checklist.${item.key}`}>
        {(error) => (
          <ChipsField
            fill
            label={item.label}
            hint={describeDemand(item)}
            options={STATES}
            value={check?.state}
            onChange={(state) => edit({ state })}
            error={error}
          />
        )}
      </FieldAt>
      {check && <MarkDetails {...props} check={check} edit={edit} />}
    </Stack>
  );
}
