import { expect, test } from 'vitest';
import type { Notice } from '@/lib/services/device/types';
import { runMonitors, type MakeMonitor } from '@/lib/services/monitors/monitor';
import { startCompany } from './rig';

const notice = (id: string): Notice => ({
  ...{ id, title: 'Fire alarm', body: '', urgent: true },
  target: { kind: 'alarm', id },
});

test('a notice that is being posted at sign-out is taken back, and no other follows', async () => {
  const { session } = await (await startCompany()).phone();
  const calls: string[] = [];
  let posted = () => {};
  const post = ({ id }: Notice) => {
    calls.push(`post ${id}`);
    return new Promise<void>((resolve) => (posted = resolve));
  };
  const cancel = async (id: string) => void calls.push(`cancel ${id}`);
  const ringing: MakeMonitor = (_session, notifier) => ({
    topics: [],
    async check() {
      await notifier.show(notice('first'));
      await notifier.schedule({ ...notice('second'), at: Date.now() });
    },
  });

  const monitors = runMonitors(
    session,
    { show: (shown) => post(shown).then(() => 'sounded'), schedule: post, cancel },
    [ringing],
  );
  monitors.stop();
  posted();
  await monitors.check();
  expect(calls).toEqual(['post first', 'cancel first']);
});
