import type { ReactElement } from 'react';
import { SiteBriefing } from '@/components/site/SiteBriefing';
import { useHeldProperty } from '@/lib/hooks/data/useHeldProperty';

/** What the officer of a service visit needs to get in. */
export function SiteAccess({ propertyId }: { propertyId: string }): ReactElement | null {
  return <SiteBriefing property={useHeldProperty(propertyId).data} />;
}
