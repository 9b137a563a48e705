import { beginService, type ServiceDetails } from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords } from '../../store/records';

/** The `service` of a new draft, with its copy of the checklist that holds at the property. */
export const newServiceAt = async (
  tx: Tx,
  work: string,
  propertyId: string,
): Promise<ServiceDetails> => beginService(await findRecords(tx, 'checklist'), work, propertyId);
