import { describeSpan, serviceDurationMs, stampFact, type Instant } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { DateTimeField, FieldError } from '@/components/forms';
import { FactRow } from '@/components/reports/FactRows';
import { FieldAt } from '@/components/reports/FieldAt';
import { Button, Card, Detail, Dialog, IconButton, Row, Stack } from '@/components/ui';
import { useAction } from '@/lib/hooks/useAction';
import { useSession } from '@/lib/hooks/useSession';
import { clearServiceTime, typeServiceTime, type ServiceEdge } from '@/lib/services/work/services';
import { fullDateTime } from '@/lib/utils/dates';
import { errorMessage } from '@/lib/utils/errorMessage';
import type { ServiceFormProps } from './serviceForm';

const WORDS = {
  start: { label: 'Started', noun: 'start', undo: 'It has not started' },
  end: { label: 'Finished', noun: 'finish', undo: 'It has not finished' },
};

type EdgeProps = ServiceFormProps & { edge: ServiceEdge };

function TimeDialog(props: EdgeProps & { onClose: () => void }): ReactElement {
  const { report, service, edge, onClose } = props;
  const { clock } = useSession();
  const typeTime = useAction(typeServiceTime);
  const clear = useAction(clearServiceTime);
  const stamped = service[edge]?.at ?? null;
  const [time, setTime] = useState<Instant | null>(stamped);
  const [error, setError] = useState<string>();
  const { label, noun, undo } = WORDS[edge];

  async function keep(): Promise<void> {
    // An untouched time keeps its stamp and position.
    if (stamped && time === stamped) return onClose();
    await typeTime(report.id, edge, time).then(onClose, (refusal: unknown) =>
      setError(errorMessage(refusal)),
    );
  }

  return (
    <Dialog
      visible
      title={`Time of the ${noun}`}
      message="The report will say that this time was typed in."
      confirmLabel="Save time"
      onConfirm={keep}
      onCancel={onClose}
    >
      <DateTimeField
        hideNow
        label={label}
        now={clock.now}
        value={time}
        onChange={setTime}
        error={error}
      />
      {stamped ? (
        <Button
          variant="plain"
          icon="undo"
          label={undo}
          onPress={() => clear(report.id, edge).then(onClose)}
        />
      ) : null}
    </Dialog>
  );
}

function Edge(props: EdgeProps): ReactElement {
  const { service, property, edge } = props;
  const [typing, setTyping] = useState(false);
  const stamp = service[edge];
  const { label, noun } = WORDS[edge];
  return (
    <FieldAt path={`service.${edge}`}>
      {(error) => (
        <>
          <Row>
            <Stack grow>
              {stamp ? (
                <FactRow fact={stampFact(label, stamp, property, fullDateTime)} />
              ) : (
                <Detail label={label} value="Not yet" />
              )}
            </Stack>
            <IconButton
              icon="edit-calendar"
              label={`Type the time of the ${noun}`}
              onPress={() => setTyping(true)}
            />
          </Row>
          <FieldError message={error} />
          {typing && <TimeDialog {...props} onClose={() => setTyping(false)} />}
        </>
      )}
    </FieldAt>
  );
}

export function ServiceTimes(props: ServiceFormProps): ReactElement {
  const duration = serviceDurationMs(props.service);
  return (
    <Card>
      <Edge {...props} edge="start" />
      <Edge {...props} edge="end" />
      {duration !== null && <Detail label="Duration" value={describeSpan(duration)} />}
    </Card>
  );
}
