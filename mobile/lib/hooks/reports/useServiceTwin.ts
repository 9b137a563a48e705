import { DAY, isSameService, serviceOf, toInstant, type Report } from '@patrol/core';
import { findRecords, getRecord } from '@/lib/services/store/records';
import { useStoreQuery } from '../data/useStoreQuery';

/** The id of another report on this phone that tells of the same service. */
export const useServiceTwin = ({ id }: Report): string | null | undefined =>
  useStoreQuery(['serviceTwin', id], ['report'], async (tx) => {
    const report = await getRecord(tx, 'report', id);
    const start = report && serviceOf(report)?.start;
    if (!report || !start) return null;
    const { authorId: ownerId, propertyId } = report;
    const from = toInstant(Date.parse(start.at) - DAY);
    const near = await findRecords(tx, 'report', { ownerId, propertyId, from });
    return near.find((other) => isSameService(report, other))?.id ?? null;
  }).data;
