import { plural, workOf, type Retirement, type Visit } from '@patrol/core';
import { findStranded, type Stranded } from '@/lib/services/work/queries/plan';
import { confirm, type ConfirmOptions } from '@/lib/stores/dialog';
import { dayAndTime } from '@/lib/utils/dates';
import { useSession } from '../account/useSession';
import { useServiceKinds } from '../data/useServiceKinds';

const NAMED = 4;

const FATES = {
  uncovered: 'will be Uncovered, until you name another officer',
  withdrawn: 'will be withdrawn',
};

function describeStranded(stranded: Stranded, labelOf: (work: string) => string): string[] {
  const { ahead, become, underWay, beatNames, properties, now } = stranded;
  const line = (visit: Visit): string =>
    `• ${dayAndTime(visit.dueFrom, now)}, ${labelOf(workOf(visit))}, ${properties[visit.propertyId]?.name ?? 'a property'}`;
  const list = (heading: string, visits: Visit[]): string[] => {
    const more = visits.length > NAMED ? [`• and ${visits.length - NAMED} more`] : [];
    return visits.length
      ? [[heading, ...visits.slice(0, NAMED).map(line), ...more].join('\n')]
      : [];
  };
  return [
    ...(beatNames.length ? [`Their beats: ${beatNames.join(', ')}.`] : []),
    ...list(`${plural(ahead.length, 'coming visit')} ${FATES[become]}:`, ahead),
    ...list('Under way, for you to hand over or close on the board:', underWay),
  ];
}

/** Asks the question, with the visits that a yes would touch named beneath it. */
export function useConfirmRetirement(): (
  what: Retirement,
  question: ConfirmOptions,
) => Promise<boolean> {
  const session = useSession();
  const { labelOf } = useServiceKinds();
  return async (what, question) => {
    const touched = describeStranded(await findStranded(session, what), labelOf);
    return confirm({ ...question, message: [question.message, ...touched].join('\n\n') });
  };
}
