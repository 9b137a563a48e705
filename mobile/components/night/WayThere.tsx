import { describeDistance, SECOND, timeLeft, type Assignment } from '@patrol/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useDistanceTo } from '@/lib/hooks/night/useDistanceTo';
import { useServerNow } from '@/lib/hooks/ui/useNow';

/** A visit's distance and time left. A new position draws this line again, and nothing around it. */
export function WayThere({ visit, shiftId }: { visit: Assignment; shiftId: string }): ReactElement {
  const now = useServerNow(15 * SECOND);
  const metres = useDistanceTo(useRecord('property', visit.propertyId).data, shiftId);
  const facts = [metres !== null && `${describeDistance(metres)} away`, timeLeft(visit, now)];
  return (
    <Text variant="meta" align="center" numberOfLines={2}>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}
