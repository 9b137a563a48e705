import type { ScheduleInput } from '../records/plan';
import type { LocalDate } from '../time';
import { weekdayOf } from './calendar';
import { workLabel } from './visits';

export const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Sat 27 Mar", or "Sat 27 Mar 2027". */
export function describeDate(date: LocalDate, withYear: boolean = false): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  const weekday = WEEKDAY_NAMES[weekdayOf(date) - 1]?.slice(0, 3);
  return `${weekday} ${day} ${MONTHS[month - 1]}${withYear ? ` ${year}` : ''}`;
}

const listed = (items: string[]): string => items.join(', ').replace(/, (?=[^,]*$)/, ' and ');

/** "every day", "Monday to Friday" or "on Monday and Thursday". */
export function describeWeekdays(weekdays: number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === 7) return 'every day';
  const unbroken = Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
  return unbroken && names.length > 2 ? `${names[0]} to ${names.at(-1)}` : `on ${listed(names)}`;
}

function describeSkips(dates: LocalDate[]): string {
  const named = dates.slice(0, 3).map((date) => describeDate(date));
  return listed(dates.length > 3 ? [...named, `${dates.length - 3} more`] : named);
}

/** A schedule said back to whoever is editing it. Dates to skip before `today` are left out. */
export function describeSchedule(
  schedule: Omit<ScheduleInput, 'propertyId' | 'beatId' | 'order' | 'active'>,
  today: LocalDate,
  label: string = workLabel(schedule.work),
): string {
  const { visits, weekdays, from, to, firstDate, lastDate } = schedule;
  const times = visits === 1 ? '' : visits === 2 ? ' twice' : ` ${visits} times`;
  const window = `between ${from} and ${to}${to > from ? '' : ' the next day'}`;
  const until = lastDate ? ` to ${describeDate(lastDate, true)}` : '';
  const skips = schedule.skipDates.filter((date) => date >= today);
  return [
    `${label}${times} ${window}, ${describeWeekdays(weekdays)},`,
    `from ${describeDate(firstDate, true)}${until}.`,
    skips.length ? `Not on ${describeSkips(skips)}.` : [],
    schedule.skipsHolidays ? [] : 'Also on holidays.',
  ]
    .flat()
    .join(' ');
}
