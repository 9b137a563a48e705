import type { Fact } from '@patrol/core';
import type { ReactElement } from 'react';
import { Cautions } from '@/components/patrol/Cautions';
import { Detail, Stack, Text } from '@/components/ui';

export function FactRow({ fact }: { fact: Fact }): ReactElement {
  return (
    <Detail label={fact.label} value={fact.value}>
      {fact.detail ? (
        <Text variant="meta" tone="muted">
          {fact.detail}
        </Text>
      ) : null}
      <Cautions cautions={fact.cautions} />
    </Detail>
  );
}

export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Stack>
      {facts.map((fact, index) => (
        <FactRow key={index} fact={fact} />
      ))}
    </Stack>
  );
}
