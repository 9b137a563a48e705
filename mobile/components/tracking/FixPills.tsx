import { DOUBT_LABELS, FLAG_LABELS, isAccurate, type TrailPoint } from '@patrol/core';
import type { ReactElement } from 'react';
import { Pill, Row } from '@/components/ui';

interface FixPillsProps extends Pick<TrailPoint, 'doubt' | 'afterShift'> {
  accuracyM: number | null;
  mocked?: boolean | null;
}

/** What is doubtful about a fix, if anything. */
export function FixPills({
  accuracyM,
  mocked,
  doubt,
  afterShift,
}: FixPillsProps): ReactElement | null {
  const poor = !doubt && !isAccurate(accuracyM);
  if (!poor && !mocked && !doubt && !afterShift) return null;
  return (
    <Row wrap>
      {mocked ? (
        <Pill tone="danger" icon="wrong-location" label={FLAG_LABELS.mock_location} />
      ) : null}
      {doubt && <Pill tone="danger" icon="wrong-location" label={DOUBT_LABELS[doubt]} />}
      {afterShift && <Pill icon="flag" label="After the shift's end" />}
      {poor && <Pill icon="gps-not-fixed" label="Poor accuracy" />}
    </Row>
  );
}
