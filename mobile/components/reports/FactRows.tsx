import type { Fact } from '@patrol/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cautions } from '@/components/patrol/Cautions';
import { Detail, Meta, Row, Stack, Text } from '@/components/ui';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';

export function FactRow({ fact }: { fact: Fact }): ReactElement {
  const remarks = (
    <>
      {fact.detail ? <Meta>{fact.detail}</Meta> : null}
      <Cautions cautions={fact.cautions} />
    </>
  );
  return useAtDesk() ? (
    <Row align="start" gap="lg">
      <Text tone="muted" style={styles.label}>
        {fact.label}
      </Text>
      <Stack gap="none" grow>
        <Text selectable>{fact.value}</Text>
        {remarks}
      </Stack>
    </Row>
  ) : (
    <Detail label={fact.label} value={fact.value}>
      {remarks}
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

const styles = StyleSheet.create({ label: { width: '30%' } });
