import { beatsOf, dateIn } from '@patrol/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { usePlan } from '@/lib/hooks/plan/usePlan';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

/** For a disabled officer whom beats still name. */
export function LeftBeats({ officerId }: { officerId: string }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const { clock } = useSession();
  const plan = usePlan().data;
  const beats = plan && beatsOf(officerId, plan.beats, dateIn(plan.company.timeZone, clock.now()));
  if (!beats?.length) return null;
  return (
    <Notice
      tone="warning"
      message={`Their nights on ${beats.map(({ name }) => name).join(', ')} are Uncovered.`}
      action={{ label: 'Open beats', onPress: () => navigate('Week') }}
    />
  );
}
