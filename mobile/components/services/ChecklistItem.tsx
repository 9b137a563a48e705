import { CHECK_STATE_LABELS, LIMITS, type ServiceCheck } from '@patrol/core';
import type { ReactElement } from 'react';
import { ChipsField, FieldError, TextField } from '@/components/forms';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { FieldAt } from '@/components/reports/FieldAt';
import { Button, Card, Meta, Stack, optionsOf } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { removeReportPhoto } from '@/lib/services/work/commands/reports';
import { addProblemPhoto, openLinkedIncident } from '@/lib/services/work/commands/services';
import type { ServiceFormProps } from './serviceForm';

const STATES = optionsOf(CHECK_STATE_LABELS);
const UNMARKED = { state: 'ok', note: '', photoId: null, incidentId: null } as const;

type ItemProps = ServiceFormProps & { item: { key: string; label: string } };

interface ProblemProps extends ItemProps {
  check: ServiceCheck;
  onNote: (note: string) => void;
}

function Problem({ report, save, item, check, onNote }: ProblemProps): ReactElement {
  const navigation = useAppNavigation();
  const addPhoto = useAction(addProblemPhoto);
  const removePhoto = useAction(removeReportPhoto);
  const linkIncident = useAction(openLinkedIncident);
  const path = `service.checklist.${item.key}`;
  const full = (report.photoIds?.length ?? 0) >= LIMITS.photosPerParent;

  async function openIncident(): Promise<void> {
    await save();
    navigation.navigate('Report', { id: await linkIncident(report.id, item.key) });
  }

  return (
    <Card filled gap="md" testID={`problem-${item.key}`}>
      <FieldAt path={`${path}.note`}>
        {(error) => (
          <TextField
            multiline
            lines={2}
            label={check.state === 'problem' ? 'What is the problem?' : 'Note'}
            value={check.note}
            onChange={onNote}
            error={error}
          />
        )}
      </FieldAt>
      {full && !check.photoId ? (
        <Meta>
          {`The report has its ${LIMITS.photosPerParent} photos. Remove one to add another.`}
        </Meta>
      ) : (
        <FieldAt path={`${path}.photoId`}>
          {(error) => (
            <>
              <PhotoStrip
                max={1}
                ids={check.photoId ? [check.photoId] : []}
                onAdd={check.photoId ? undefined : (shot) => addPhoto(report.id, item.key, shot)}
                onRemove={(photoId) => removePhoto(report.id, photoId)}
              />
              <FieldError message={error} />
            </>
          )}
        </FieldAt>
      )}
      <Button
        variant="outlined"
        icon="report-problem"
        label={check.incidentId ? 'Open incident' : 'Report as an incident'}
        onPress={openIncident}
      />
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
  // What was noted is printed whatever the mark, so it stays in sight after a change of mind.
  const noted = check && (check.state === 'problem' || check.note || check.photoId);
  return (
    <Stack gap="sm">
      <FieldAt path={`service.checklist.${item.key}`}>
        {(error) => (
          <ChipsField
            fill
            label={item.label}
            options={STATES}
            value={check?.state}
            onChange={(state) => edit({ state })}
            error={error}
          />
        )}
      </FieldAt>
      {noted ? <Problem {...props} check={check} onNote={(note) => edit({ note })} /> : null}
    </Stack>
  );
}
