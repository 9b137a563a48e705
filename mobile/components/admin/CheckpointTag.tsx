import { tagName, type Checkpoint } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Card, Detail, Meta, Row } from '@/components/ui';
import { useRetag, useTagSheet } from '@/lib/hooks/admin/useTags';
import { confirm } from '@/lib/stores/dialog';
import { fullDateTime } from '@/lib/utils/dates';

const REPLACE = {
  title: 'Replace this tag?',
  message: 'The label on the wall stops counting now. Print the new one and put it up.',
  confirmLabel: 'Replace tag',
};
const REMOVE = {
  title: 'Remove this tag?',
  message: 'The label on the wall stops counting now. Officers check in here by position only.',
  confirmLabel: 'Remove tag',
};

export function CheckpointTag({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { id, propertyId, tag } = checkpoint;
  const retag = useRetag();
  const print = useTagSheet();
  async function end(replaced: boolean): Promise<void> {
    if (await confirm(replaced ? REPLACE : REMOVE)) await retag(id, replaced);
  }

  if (!tag) {
    return (
      <Card gap="md">
        <Meta>Where GPS is poor, a printed QR tag proves the visit.</Meta>
        <Button
          variant="outlined"
          icon="qr-code-2"
          label="Give it a tag"
          onPress={() => retag(id, true)}
        />
      </Card>
    );
  }
  return (
    <Card gap="md">
      <Detail label="Tag" value={`${tagName(tag.hash)}, since ${fullDateTime(tag.issuedAt)}`} />
      <Button
        variant="outlined"
        icon="print"
        label="Print tag"
        onPress={() => print(propertyId, id)}
      />
      <Row>
        <Button grow variant="plain" label="Replace" onPress={() => end(true)} />
        <Button grow variant="plain" label="Remove" onPress={() => end(false)} />
      </Row>
    </Card>
  );
}

/** All the tags of one property's route. With none, it draws nothing. */
export function PrintTags({ route }: { route: Checkpoint[] }): ReactElement | null {
  const print = useTagSheet();
  const tagged = route.find(({ tag }) => tag);
  if (!tagged) return null;
  return (
    <Button
      variant="outlined"
      icon="print"
      label="Print tags"
      onPress={() => print(tagged.propertyId)}
    />
  );
}
