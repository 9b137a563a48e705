import { MINUTE } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { Button, ErrorState, ListRow, Meta, Section } from '@/components/ui';
import { useConcerns } from '@/lib/hooks/concerns/useConcerns';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import type { ConcernView } from '@/lib/services/work/queries/concerns';
import { dayAndTime } from '@/lib/utils/dates';
import { ConcernCard } from './ConcernCard';
import { useRemedy } from './useRemedy';

/** More would push the rest of Home out of sight. */
const SHOWN = 3;

function AnsweredRow({ view, now }: { view: ConcernView; now: number }): ReactElement {
  const answer = view.concern.answers.at(-1);
  return (
    <ListRow title={view.title} detail={view.who} onPress={useRemedy(view).onPress}>
      {answer && <Meta>{`Answered by ${answer.byName} · ${dayAndTime(answer.at, now)}`}</Meta>}
    </ListRow>
  );
}

/** For a supervisor: what must be acted on, worst first. With nothing to say it takes no room. */
export function Concerns(): ReactElement | null {
  const { data, error, refetch } = useConcerns();
  const now = useServerNow(MINUTE);
  const [all, setAll] = useState(false);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  const { open = [], answered = [] } = data ?? {};
  const total = open.length + answered.length;
  if (!total) return null;
  const room = all ? total : SHOWN;
  return (
    <Section title="Concerns" meta={open.length ? `${open.length} open` : 'All answered'}>
      {open.slice(0, room).map((view) => (
        <ConcernCard key={view.concern.id} view={view} now={now} />
      ))}
      {answered.slice(0, Math.max(0, room - open.length)).map((view) => (
        <AnsweredRow key={view.concern.id} view={view} now={now} />
      ))}
      {total > SHOWN && (
        <Button
          variant="plain"
          label={all ? 'Show fewer' : `Show ${total - SHOWN} more`}
          onPress={() => setAll(!all)}
        />
      )}
    </Section>
  );
}
