import type { ReactElement } from 'react';
import { Pill, Row } from '@/components/ui';

export function Cautions({ cautions }: { cautions: string[] }): ReactElement | null {
  if (!cautions.length) return null;
  return (
    <Row wrap gap="xs">
      {cautions.map((caution) => (
        <Pill key={caution} label={caution} icon="warning-amber" />
      ))}
    </Row>
  );
}
