import { describeDuration, serviceDurationMs, stampFact } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { FieldError } from '@/components/forms';
import { FactRow } from '@/components/reports/FactRows';
import { FieldAt } from '@/components/reports/FieldAt';
import { Card, Detail, IconButton, Row, Section, Stack } from '@/components/ui';
import type { ServiceEdge } from '@/lib/services/work/commands/services';
import { fullDateTime } from '@/lib/utils/dates';
import type { ServiceFormProps } from './serviceForm';
import { MOMENT_WORDS, TimeDialog } from './TimeDialog';

function Edge(props: ServiceFormProps & { edge: ServiceEdge }): ReactElement {
  const { service, property, edge } = props;
  const [typing, setTyping] = useState(false);
  const stamp = service[edge];
  const { label, noun } = MOMENT_WORDS[edge];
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
          {typing && <TimeDialog {...props} moment={edge} onClose={() => setTyping(false)} />}
        </>
      )}
    </FieldAt>
  );
}

/** It grows when a stamp's position arrives, seconds after the tap, so it follows the fields. */
export function ServiceTimes(props: ServiceFormProps): ReactElement {
  const duration = serviceDurationMs(props.service);
  return (
    <Section title="Times">
      <Card>
        <Edge {...props} edge="start" />
        <Edge {...props} edge="end" />
        {duration !== null && <Detail label="Duration" value={describeDuration(duration)} />}
      </Card>
    </Section>
  );
}
