import { discardSetAside, retrySetAside } from '@/lib/services/sync/setAside';
import { actOnAlarm, confirmDispatch } from '@/lib/services/work/commands/alarms';
import { ORDER_LABELS, type UnsentOrder } from '@/lib/services/work/queries/alarms';
import { confirm } from '@/lib/stores/dialog';
import { useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';

export interface OrderActions {
  send(): Promise<void>;
  withdraw(): Promise<void>;
}

/** What a supervisor can do about an order of theirs that has not left the phone. */
export function useOrderActions(id: string, { kind, entry }: UnsentOrder): OrderActions {
  const navigation = useAppNavigation();
  const release = useAction(confirmDispatch);
  const retry = useAction(retrySetAside);
  const discard = useAction(discardSetAside);
  const act = useAction(actOnAlarm<'stand-down'>);
  return {
    send: () => (entry.askAfter === null ? retry(entry.changeId) : release(id)),
    async withdraw() {
      if (kind !== 'dispatch' && entry.state === 'refused') return discard(entry.changeId);
      const order = ORDER_LABELS[kind];
      const sure = await confirm({
        title: `Withdraw this ${order.toLowerCase()}?`,
        message: 'Nobody will attend the alarm. If an officer has it already, they are stood down.',
        confirmLabel: 'Withdraw',
        danger: true,
      });
      if (!sure) return;
      await act(id, 'stand-down', { outcome: 'other', reason: `${order} withdrawn` });
      navigation.goBack();
    },
  };
}
