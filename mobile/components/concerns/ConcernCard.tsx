import { CONCERNS } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Card, Meta, Row, Stack, Text } from '@/components/ui';
import { useAnswerConcern } from '@/lib/hooks/concerns/useConcerns';
import type { ConcernView } from '@/lib/services/work/queries/concerns';
import { describeCauses } from '@/lib/utils/concernWords';
import { ageOf } from '@/lib/utils/dates';
import { useRemedy } from './useRemedy';

export function ConcernCard({ view, now }: { view: ConcernView; now: number }): ReactElement {
  const { concern, title, who } = view;
  const answer = useAnswerConcern();
  const remedy = useRemedy(view);
  const named = [title, who].filter(Boolean).join(', ');
  return (
    <Card>
      <Stack gap="none">
        <Row align="start">
          <Text
            variant="strong"
            tone={CONCERNS[concern.type].loudness === 'list' ? 'text' : 'danger'}
            grow
          >
            {title}
          </Text>
          <Meta>{ageOf(concern.raisedAt, now)}</Meta>
        </Row>
        {who ? <Text>{who}</Text> : null}
        <Meta>{describeCauses(view, now)}</Meta>
      </Stack>
      <Row>
        <Button
          grow
          variant="outlined"
          accessibilityLabel={`${remedy.label}: ${named}`}
          {...remedy}
        />
        <Button
          grow
          variant="plain"
          label="I'm on it"
          accessibilityLabel={`I'm on it: ${named}`}
          onPress={() => answer(concern)}
        />
      </Row>
    </Card>
  );
}
