import type { ReactElement } from 'react';
import { Button, Card, Meta, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useSession } from '@/lib/hooks/account/useSession';
import {
  useDiscardRefused,
  useKeepAsPatrolNote,
  useRetryRefused,
} from '@/lib/hooks/sync/useUnsentWork';
import type { UnsentItem } from '@/lib/services/work/queries/unsentWork';
import { confirm } from '@/lib/stores/dialog';
import { describeOrigin } from './pendingWords';

export function RefusedCard({ item }: { item: UnsentItem }): ReactElement {
  const { entry, title } = item;
  const { clock } = useSession();
  const navigation = useAppNavigation();
  const retry = useRetryRefused();
  const discard = useDiscardRefused();
  const keepAsNote = useKeepAsPatrolNote();

  async function askToRetry(): Promise<void> {
    const overwrites = entry.state === 'conflict' && entry.op.type === 'patch';
    const message = 'Someone else changed this first. Your change will replace theirs.';
    if (overwrites && !(await confirm({ title, message, confirmLabel: 'Use mine' }))) return;
    await retry(entry.changeId);
  }
  async function askToDiscard(): Promise<void> {
    const message = `${title} will never reach the server.`;
    if (await confirm({ title: 'Discard this?', message, confirmLabel: 'Discard', danger: true })) {
      await discard(entry.changeId);
    }
  }

  return (
    <Card stripe danger>
      <Text variant="strong">{title}</Text>
      <Meta>{describeOrigin(item, clock.now())}</Meta>
      <Text tone="danger">{entry.message ?? 'The server gave no reason.'}</Text>
      {item.canKeepAsNote && (
        <Button
          variant="outlined"
          label="Keep as a Patrol note"
          onPress={async () =>
            navigation.navigate('Report', { id: await keepAsNote(entry.changeId) })
          }
        />
      )}
      <Row>
        {item.canDiscard && (
          <Button grow variant="outlined" label="Discard" onPress={askToDiscard} />
        )}
        {entry.kind === 'report' && entry.op.type === 'put' && (
          <Button
            grow
            variant="outlined"
            label="Open report"
            onPress={() => navigation.navigate('Report', { id: entry.id })}
          />
        )}
        {item.canRetry && <Button grow icon="refresh" label="Retry" onPress={askToRetry} />}
      </Row>
    </Card>
  );
}
