import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function AlarmsScreen(): ReactElement {
  return <Screen title="Alarms" />;
}
