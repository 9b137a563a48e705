import { FLAG_LABELS, isInForce, MINUTE, readersOf, type Property } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Detail, Meta, Notice, Text } from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useDirectory, useRecords } from '@/lib/hooks/data/useRecords';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { confirmNotice } from '@/lib/services/work/commands/notices';
import { dayAndTime, describeWindow } from '@/lib/utils/dates';

export function NoticeReaders({ property }: { property: Property }): ReactElement | null {
  const users = useDirectory('user');
  const now = useServerNow(MINUTE);
  const confirmations = useRecords('confirmation', { propertyId: property.id }).data;
  if (!confirmations) return null;
  const readers = readersOf(confirmations, property.noticePostedAt);
  return (
    <Detail label="Read by" value={readers.length ? undefined : 'Nobody yet'}>
      {readers.map(({ id, userId, readAt, flags }) => (
        <Text key={id}>
          {[
            users[userId]?.displayName ?? 'An officer',
            dayAndTime(readAt, now),
            ...flags.map((flag) => FLAG_LABELS[flag]),
          ].join(' · ')}
        </Text>
      ))}
    </Detail>
  );
}

/** Officers see it between its dates and confirm it. Supervisors always see it, and who has read it. */
export function PropertyNotice({ property }: { property: Property }): ReactElement | null {
  const { id, notice, noticePostedAt } = property;
  const { user } = useSession();
  const supervises = useIsSupervisor();
  const now = useServerNow(MINUTE);
  const confirm = useAction(confirmNotice);
  const confirmations = useRecords('confirmation', { propertyId: id }).data;
  if (!notice || !confirmations || !(supervises || isInForce(notice, now))) return null;

  const mine = readersOf(confirmations, noticePostedAt).find(({ userId }) => userId === user.id);
  const title = `Notice · ${describeWindow(notice.from, notice.until, now)}`;
  if (!supervises && !mine && noticePostedAt) {
    const action = { label: 'I have read this', onPress: () => confirm(id, noticePostedAt) };
    return <Notice tone="warning" title={title} message={notice.text} action={action} />;
  }
  return (
    <Card filled gap="md">
      <Detail label={title} value={notice.text} />
      {supervises && <NoticeReaders property={property} />}
      {!supervises && mine && <Meta>{`You confirmed this: ${dayAndTime(mine.readAt, now)}`}</Meta>}
    </Card>
  );
}
