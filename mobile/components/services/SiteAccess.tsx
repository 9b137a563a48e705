import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useHeldProperty } from '@/lib/hooks/data/useHeldProperty';

/** What the officer of a service visit needs to get in. */
export function SiteAccess({ propertyId }: { propertyId: string }): ReactElement | null {
  const notes = useHeldProperty(propertyId).data?.accessNotes;
  return notes ? <Notice icon="vpn-key" title="Access notes" message={notes} /> : null;
}
