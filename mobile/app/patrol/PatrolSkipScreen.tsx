import { isWalkable, plural, type Assignment } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { Field, ReasonField } from '@/components/forms';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, EmptyState, Notice, Screen, Text } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSkipDraft } from '@/lib/hooks/patrol/usePatrol';
import { useMayStart } from '@/lib/hooks/patrol/usePatrolActions';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useSavedAsTyped } from '@/lib/hooks/ui/useSavedAsTyped';
import { positionNow } from '@/lib/services/positionNow';
import { skipCheckpoint } from '@/lib/services/work/commands/patrols';
import {
  addSkipPhoto,
  removeSkipPhoto,
  setSkipReason,
  type SkipDraft,
  type SkipPlace,
} from '@/lib/services/work/commands/skipDrafts';
import { timeOfDay } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

const REASONS = ['Gate or door locked', 'No GPS signal', 'Way blocked', 'Unsafe to enter'];
const POSITION_PATIENCE_MS = 1000;

interface SkipFormProps {
  patrol: Assignment;
  place: SkipPlace;
  draft: SkipDraft;
}

function SkipForm({ patrol, place, draft }: SkipFormProps): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const { checkpointId } = place;
  const checkpoint = useRecord('checkpoint', checkpointId).data;
  const reason = useSavedAsTyped(draft.reason, (text) => setSkipReason(session, place, text));
  const addPhoto = useAction(addSkipPhoto);
  const removePhoto = useAction(removeSkipPhoto);
  const skip = useAction(skipCheckpoint, 'Reason recorded');
  const mayStart = useMayStart();
  const [tried, setTried] = useState(false);

  const text = reason.value.trim();
  const recorded = patrol.skips.filter((earlier) => earlier.checkpointId === checkpointId);
  const enough = text !== '' || (recorded.length > 0 && draft.photos.length > 0);

  async function save(): Promise<void> {
    setTried(true);
    if (!enough || !(await mayStart(patrol))) return;
    const fix = await positionNow(POSITION_PATIENCE_MS);
    await skip(patrol.id, { checkpointId, reason: text, fix, photos: draft.photos });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title="Can't check in here"
      subtitle={checkpoint?.label}
      footer={<Button large icon="check" label="Record reason" onPress={save} />}
    >
      <Text tone="muted">
        Your supervisor sees the reason. It is not a check-in, and you can still check in later.
      </Text>
      {recorded.map(({ id, at, reason, photoIds }) => (
        <Notice
          key={id}
          icon="check"
          title={`Recorded ${timeOfDay(at)}${photoIds.length ? `, with ${plural(photoIds.length, 'photo')}` : ''}`}
          message={reason}
        />
      ))}
      <ReasonField
        {...reason}
        label={recorded.length ? 'More to tell' : 'Reason'}
        common={recorded.length ? [] : REASONS}
        error={tried && !enough ? 'Choose or type a reason.' : reason.error}
      />
      <Field label="Photos" optional>
        <PhotoStrip
          ids={draft.photos.map(({ id }) => id)}
          onAdd={(shot) => addPhoto(place, shot)}
          onRemove={(id) => removePhoto(place, id)}
        />
      </Field>
    </Screen>
  );
}

export function PatrolSkipScreen({ route }: ScreenProps<'PatrolSkip'>): ReactElement {
  const place = { patrolId: route.params.id, checkpointId: route.params.checkpointId };
  const { data: patrol, error } = useRecord('assignment', place.patrolId);
  const draft = useSkipDraft(place);
  const { clock } = useSession();
  if (!patrol || !draft) return <PatrolAbsent loading={patrol !== null} error={error} />;
  if (!isWalkable(patrol, clock.now())) {
    return (
      <Screen title="Can't check in here">
        <EmptyState icon="flag" title="This patrol is over" message="What you wrote is kept." />
      </Screen>
    );
  }
  return <SkipForm key={place.checkpointId} patrol={patrol} place={place} draft={draft} />;
}
