import { unansweredConcerns, type Alarm } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useOrderActions } from '@/lib/hooks/alarms/useOrderActions';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import { orderState, type UnsentOrder } from '@/lib/services/work/queries/alarms';

export function SupervisorActions({ alarm, now }: { alarm: Alarm; now: number }): ReactElement {
  const navigation = useAppNavigation();
  const respond = useAction(actOnAlarm<'respond'>);
  const { id } = alarm;
  const concerns = unansweredConcerns(alarm, now);
  async function takeCharge(): Promise<void> {
    for (const { kind } of concerns) await respond(id, 'respond', { concern: kind });
  }
  return (
    <>
      {concerns.length > 0 && (
        <Button large icon="support-agent" label="I'm dealing with it" onPress={takeCharge} />
      )}
      <Row>
        <Button
          grow
          variant="outlined"
          icon="swap-horiz"
          label="Reassign"
          onPress={() => navigation.navigate('ReassignAlarm', { id })}
        />
        <Button
          grow
          variant="outlined"
          icon="block"
          label="Stand down"
          onPress={() => navigation.navigate('StandDown', { id })}
        />
      </Row>
    </>
  );
}

interface UnsentActionsProps {
  id: string;
  unsent: UnsentOrder;
  now: number;
}

export function UnsentActions({ id, unsent, now }: UnsentActionsProps): ReactElement {
  const { send, withdraw } = useOrderActions(id, unsent);
  const state = orderState(unsent, now);
  return (
    <>
      {(unsent.kind !== 'stand-down' || state === 'refused') && (
        <Button variant="dangerOutlined" icon="undo" label="Withdraw" onPress={withdraw} />
      )}
      {state !== 'trying' && (
        <Button
          large
          icon="send"
          label={state === 'held' ? 'Send now' : 'Try again'}
          onPress={send}
        />
      )}
    </>
  );
}
