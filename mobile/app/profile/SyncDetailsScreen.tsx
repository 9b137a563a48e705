import { plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { describeOrigin } from '@/components/sync/pendingWords';
import { RefusedCard } from '@/components/sync/RefusedCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import {
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  Meta,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { usePending } from '@/lib/hooks/sync/usePending';
import { useRetryRefused, useSyncNow, useUnsentWork } from '@/lib/hooks/sync/useUnsentWork';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { UnsentItem } from '@/lib/services/work/queries/unsentWork';

const SET_ASIDE = [
  {
    state: 'conflict',
    title: 'In conflict',
    advice: 'These were also changed elsewhere. Yours stays on this phone until you choose.',
  },
  {
    state: 'refused',
    title: 'Refused by the server',
    advice: 'These stay on this phone. If a retry does not help, show your supervisor.',
  },
];

function WaitingRow({ item }: { item: UnsentItem }): ReactElement {
  const { clock } = useSession();
  const navigation = useAppNavigation();
  const { entry, title, needsConfirming } = item;
  const holdUp = needsConfirming ? 'Open it to say whether it should still go.' : entry.message;
  return (
    <ListRow
      title={title}
      detail={describeOrigin(item, clock.now())}
      onPress={needsConfirming ? () => navigation.navigate('Alarm', { id: entry.id }) : undefined}
    >
      {holdUp ? <Text variant="meta">{holdUp}</Text> : null}
    </ListRow>
  );
}

export function SyncDetailsScreen(): ReactElement {
  const { data: work, error, refetch } = useUnsentWork();
  const pending = usePending();
  const syncNow = useSyncNow();
  const retry = useRetryRefused();
  return (
    <Screen
      title="Sync details"
      footer={<Button large icon="sync" label="Sync now" onPress={syncNow} />}
    >
      <SyncSummary />
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {SET_ASIDE.map(({ state, title, advice }) => {
        const items = work?.refused.filter(({ entry }) => entry.state === state) ?? [];
        return (
          items.length > 0 && (
            <Section key={state} title={title}>
              <Meta>{advice}</Meta>
              {items.map((item) => (
                <RefusedCard key={item.entry.changeId} item={item} />
              ))}
            </Section>
          )
        );
      })}
      {pending && pending.refusedPoints > 0 && (
        <Notice
          tone="danger"
          title={`${plural(pending.refusedPoints, 'position')} refused`}
          message="The server takes only positions that fall within one of your shifts."
          action={{ label: 'Retry positions', onPress: () => retry() }}
        />
      )}
      {work && work.waiting.length > 0 && (
        <Section title="Waiting to upload">
          {work.waiting.map((item) => (
            <WaitingRow key={item.entry.changeId} item={item} />
          ))}
          {work.moreWaiting > 0 && <Text tone="muted">{`and ${work.moreWaiting} more`}</Text>}
        </Section>
      )}
      {pending?.total === 0 && <EmptyState icon="cloud-done" title="Everything is uploaded." />}
    </Screen>
  );
}
