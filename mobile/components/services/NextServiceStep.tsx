import { roundsLog } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Row, type Action } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { signal } from '@/lib/services/device/signals';
import { positionNow } from '@/lib/services/positionNow';
import { stampService, type ServiceMoment } from '@/lib/services/work/commands/services';
import { confirm } from '@/lib/stores/dialog';
import type { ServiceFormProps } from './serviceForm';

const END_WATCH_QUESTION = {
  title: 'Finish the watch?',
  message: 'The reminders for its rounds will stop.',
  confirmLabel: 'Finish now',
};

/** The one large button: Start now, a watch's rounds, Finish now, and then the submission. */
export function NextServiceStep({
  report,
  service,
  save,
  submission,
  onFinish,
}: ServiceFormProps & { submission: Action; onFinish: () => void }): ReactElement {
  const record = useAction(stampService);
  async function stamp(moment: ServiceMoment): Promise<void> {
    // With the tap, and not once a position has come: by then a thumb is on its way.
    if (moment === 'end') onFinish();
    await record(report.id, moment, positionNow);
    signal('success');
    await save();
  }

  const running = service.start !== null && service.end === null;
  const watching = running && roundsLog(service) !== null;
  function next(): Action {
    if (watching) return { label: 'Round done', icon: 'check', onPress: () => stamp('round') };
    if (running) return { label: 'Finish now', icon: 'stop', onPress: () => stamp('end') };
    if (service.start || service.end || service.result === 'not_done') return submission;
    return { label: 'Start now', icon: 'play-arrow', onPress: () => stamp('start') };
  }

  return (
    <Row>
      {watching && (
        <Button
          variant="outlined"
          label="Finish now"
          onPress={async () => (await confirm(END_WATCH_QUESTION)) && stamp('end')}
        />
      )}
      <Button large grow {...next()} />
    </Row>
  );
}
