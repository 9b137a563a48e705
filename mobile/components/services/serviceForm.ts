import type { LatLng, Report, ServiceDetails } from '@patrol/core';

/** What each part of a service's form is given. */
export interface ServiceFormProps {
  report: Report;
  service: ServiceDetails;
  property: LatLng;
  change: (edit: (service: ServiceDetails) => Partial<ServiceDetails>) => void;
  /** Resolves once the form and the stored report agree. */
  save: () => Promise<void>;
}
