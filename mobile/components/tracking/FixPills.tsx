import { FLAG_LABELS, isAccurate } from '@patrol/core';
import type { ReactElement } from 'react';
import { Pill, Row } from '@/components/ui';

interface FixPillsProps {
  accuracyM: number | null;
  mocked?: boolean | null;
}

/** What is doubtful about a fix, if anything. */
export function FixPills({ accuracyM, mocked }: FixPillsProps): ReactElement | null {
  const poor = !isAccurate(accuracyM);
  if (!poor && !mocked) return null;
  return (
    <Row wrap>
      {mocked ? (
        <Pill tone="danger" icon="wrong-location" label={FLAG_LABELS.mock_location} />
      ) : null}
      {poor && <Pill icon="gps-not-fixed" label="Poor accuracy" />}
    </Row>
  );
}
