import { describeSpan, ROUND_REMINDER_MS, roundFacts, roundsLog } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { FieldError } from '@/components/forms';
import { FactRow } from '@/components/reports/FactRows';
import { FieldAt } from '@/components/reports/FieldAt';
import { Button, IconButton, Meta, Notice, Row, Section, Stack } from '@/components/ui';
import { useReminderAccess } from '@/lib/hooks/device/useDeviceAccess';
import { useAction } from '@/lib/hooks/ui/useAction';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';
import { removeRound } from '@/lib/services/work/commands/services';
import { confirm } from '@/lib/stores/dialog';
import { fullDateTime } from '@/lib/utils/dates';
import type { ServiceFormProps } from './serviceForm';
import { TimeDialog } from './TimeDialog';

/** A night's watch has dozens of rounds, which would push the rest of the form out of reach. */
const LATEST = 3;

function ReminderWarning(): ReactElement | null {
  if (!useReminderAccess().refused) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message="Notifications are off, so nothing will remind you of a round."
      action={canOpenSettings ? { label: 'Open settings', onPress: openAppSettings } : undefined}
    />
  );
}

export function ServiceRounds(form: ServiceFormProps): ReactElement {
  const { report, service, property } = form;
  const [typing, setTyping] = useState(false);
  const remove = useAction(removeRound);
  const [showAll, setShowAll] = useState(false);
  const rounds = roundsLog(service)?.rounds ?? [];
  const rows = roundFacts(service, property, fullDateTime).map((fact, index) => ({
    fact,
    at: rounds[index]?.stamp.at,
  }));

  async function askToRemove(label: string, at: string): Promise<void> {
    const message = 'Only for a round entered by mistake. Its time and position will be lost.';
    const question = { title: `Remove ${label}?`, message, confirmLabel: 'Remove', danger: true };
    if (await confirm(question)) await remove(report.id, at);
  }

  return (
    <FieldAt path="service.rounds">
      {(error) => (
        <Section title="Rounds" meta={`${rounds.length} made`}>
          <FieldError message={error} />
          {!service.end && <ReminderWarning />}
          {rows.length === 0 && (
            <Meta>
              {`Tap Round done after each round. A reminder comes ${describeSpan(ROUND_REMINDER_MS)} before the next is due.`}
            </Meta>
          )}
          {!showAll && rows.length > LATEST && (
            <Button variant="plain" label="Show earlier rounds" onPress={() => setShowAll(true)} />
          )}
          {rows.slice(showAll ? 0 : -LATEST).map(({ fact, at }) => (
            <Row key={fact.label}>
              <Stack grow>
                <FactRow fact={fact} />
              </Stack>
              {at ? (
                <IconButton
                  icon="close"
                  label={`Remove ${fact.label}`}
                  onPress={() => askToRemove(fact.label, at)}
                />
              ) : null}
            </Row>
          ))}
          <Button
            variant="plain"
            icon="edit-calendar"
            label="Type the time of a round"
            disabled={!service.start}
            onPress={() => setTyping(true)}
          />
          {typing && <TimeDialog {...form} moment="round" onClose={() => setTyping(false)} />}
        </Section>
      )}
    </FieldAt>
  );
}
