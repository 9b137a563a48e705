import { hasDroppedOut, type Alarm, type Assignment } from '@patrol/core';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { readLiveAlarms } from './alarms';
import { readNight } from './night';

export interface LooseEnds {
  alarms: Alarm[];
  patrols: Assignment[];
}

/** What an officer would leave undone by going off duty now. */
export async function readLooseEnds(tx: Tx, account: Account): Promise<LooseEnds> {
  const ownerId = account.user.id;
  const alarms = (await readLiveAlarms(tx, account.user)).map(({ alarm }) => alarm);
  return {
    alarms: alarms.filter(
      (alarm) =>
        alarm.assignedTo === ownerId && alarm.status !== 'cleared' && !hasDroppedOut(alarm),
    ),
    patrols: (await readNight(tx, account)).outstanding.map(({ patrol }) => patrol),
  };
}
