import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components/ui';

/** Sits above the button that it warns against, and never blocks it. */
export function Warnings({ texts }: { texts: (string | null)[] }): ReactElement[] {
  return texts
    .filter((text) => text !== null)
    .map((text) => (
      <Row key={text} role="alert" align="start">
        <Icon name="warning-amber" size={18} tone="danger" />
        <Text variant="label" tone="danger" grow>
          {text}
        </Text>
      </Row>
    ));
}
