import { MINUTE } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Notice, StatusRow, Text } from '@/components/ui';
import { useBackupStatus } from '@/lib/hooks/admin/useBackupStatus';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { ageOf } from '@/lib/utils/dates';

export function LastBackup(): ReactElement {
  const { data, error } = useBackupStatus();
  const now = useServerNow(MINUTE);
  const row = (value: string): ReactElement => (
    <StatusRow icon="backup" label="Last backup" value={value} />
  );
  if (!data) return <Card>{row(error ? 'Unknown without a connection' : '…')}</Card>;
  const { automatic, lastAt, failure } = data;
  return (
    <>
      <Card>
        {row(lastAt ? ageOf(Date.parse(lastAt), now) : automatic ? 'None yet' : 'None')}
        {!automatic && (
          <Text variant="meta" tone="muted">
            This server makes no backups of its own. Ask whoever runs it how yours are made.
          </Text>
        )}
      </Card>
      {failure ? (
        <Notice
          tone="danger"
          title="The last backup failed"
          message={`Tell whoever runs the server. ${failure}`}
        />
      ) : null}
    </>
  );
}
