import type { ReactElement } from 'react';
import { SiteBriefing } from './SiteBriefing';
import { useHeldProperty } from '@/lib/hooks/data/useHeldProperty';

/** What the officer of a visit needs to get in, for as long as they may know it. */
export function SiteAccess({ propertyId }: { propertyId: string }): ReactElement | null {
  return <SiteBriefing property={useHeldProperty(propertyId).data} />;
}
