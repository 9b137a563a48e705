import type { Photo } from '@patrol/core';
import type { Action } from '@/components/ui';
import type { Entry } from '@/lib/services/store/outbox';
import { canDiscard, discardSetAside, retrySetAside } from '@/lib/services/sync/setAside';
import { useAction } from '../ui/useAction';
import { usePending } from '../sync/usePending';

export interface ReportTrouble {
  key: string;
  title: string;
  reason: string | undefined;
  action: Action;
}

const SUBJECTS: Partial<Record<Entry['op']['type'], string>> = {
  action: 'your decision',
  delete: 'the deletion',
};

/** What the server would not take of a report, of its photos or of a decision on it. */
export function useReportTrouble(reportId: string): ReportTrouble[] {
  const retry = useAction(retrySetAside);
  const discard = useAction(discardSetAside);
  const concerns = ({ kind, id, op }: Entry): boolean =>
    kind === 'photo' && op.type === 'put'
      ? (op.record as Photo).reportId === reportId
      : id === reportId;

  const refused = usePending(({ setAside }) => setAside.filter(concerns)) ?? [];
  return refused.map((entry) => {
    const { changeId, kind, op, message } = entry;
    const subject = kind === 'photo' ? 'a photo' : (SUBJECTS[op.type] ?? 'this report');
    return {
      key: changeId,
      title:
        entry.state === 'conflict'
          ? `A newer change conflicts with ${subject}`
          : `The server refused ${subject}`,
      reason: message ?? undefined,
      action: canDiscard(entry)
        ? { label: 'Dismiss', onPress: () => discard(changeId) }
        : { label: 'Try again', onPress: () => retry(changeId) },
    };
  });
}
