import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function MapScreen(): ReactElement {
  return <Screen title="Map" />;
}
