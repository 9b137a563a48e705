import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useRecord } from '@/lib/hooks/data/useRecords';

/** What the officer of a service visit needs to get in. */
export function SiteAccess({ propertyId }: { propertyId: string }): ReactElement | null {
  const notes = useRecord('property', propertyId).data?.accessNotes;
  return notes ? <Notice icon="vpn-key" title="Access notes" message={notes} /> : null;
}
