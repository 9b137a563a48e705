import { z } from 'zod';
import { localTimeField, optionalText, zoneField, type Stored } from './fields';

/** There is one company, so every server and device knows its id. */
export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';

const whole = (min: number, max: number, unit: string): z.ZodInt => {
  const message = `Give a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const companyInput = z.object({
  name: optionalText(200),
  timeZone: zoneField,
  /** The hour at which one night ends and the next begins, for reports. */
  dayEndsAt: localTimeField.default('12:00'),
  phone: optionalText(40),
  /** 0 turns check calls off. */
  checkCallMinutes: whole(0, 720, 'minutes').default(60),
  trackRetentionDays: whole(1, 36_500, 'days').default(400),
  /** No point is deleted for its age until this is true. Setting the period confirms it. */
  trackRetentionConfirmed: z.boolean().default(false),
});
export type CompanyInput = z.output<typeof companyInput>;

export interface Company extends Stored, CompanyInput {}

/** What holds until the server's record has arrived. */
export const DEFAULT_COMPANY: Company = {
  id: COMPANY_ID,
  ...companyInput.parse({ timeZone: 'UTC' }),
  updatedAt: '',
};

/** The zone of a property's schedules, nights and documents. */
export const zoneOf = (property: { timeZone?: string | null }, company: Company): string =>
  property.timeZone ?? company.timeZone;
