import type { ServiceDetails } from '../records/service';
import type { ServiceAnswer, ServiceKind, ServiceQuestion } from './kindShape';

type Extras = Partial<Pick<ServiceQuestion, 'required' | 'shownWhen'>> & { placeholder?: string };

const optional: Extras = { required: 'no' };
const when = (key: string, is: ServiceAnswer): Extras => ({ shownWhen: { key, is } });
const troubling = (
  question: ServiceQuestion,
  ...answers: [ServiceAnswer, string][]
): ServiceQuestion => ({
  ...question,
  problems: answers.map(([answer, label]) => ({ answer, label })),
});
const required = 'if_carried_out';

const text = (key: string, label: string, extras?: Extras): ServiceQuestion => ({
  type: 'text',
  key,
  label,
  required,
  ...extras,
});
const yesNo = (key: string, label: string): ServiceQuestion => ({
  type: 'yes_no',
  key,
  label,
  required,
});
const choice = (key: string, label: string, labels: Record<string, string>): ServiceQuestion => {
  const options = Object.entries(labels).map(([value, option]) => ({ value, label: option }));
  return { type: 'choice', key, label, required, options };
};
const items = (labels: Record<string, string>): ServiceKind['checklist'] =>
  Object.entries(labels).map(([key, label]) => ({ key, label }));

/**
 * Drives the form, its validation and the PDF: adding a kind is adding a row. Stored reports hold
 * these keys and print these words, so a released checklist is never changed.
 */
export const SERVICE_KINDS: ServiceKind[] = [
  {
    key: 'lock_up',
    label: 'Lock-up',
    icon: 'lock',
    checklist: items({
      areas: 'All areas walked',
      windows: 'Windows and skylights closed',
      appliances: 'Lights, taps and appliances off',
      fire_doors: 'Fire doors and exits closed',
      doors: 'Outer doors and gates locked',
    }),
    questions: [
      yesNo('building_empty', 'Building empty'),
      text('who_stayed', 'Who stayed', when('building_empty', false)),
      troubling(
        choice('alarm_set', 'Alarm set', {
          set: 'Fully set',
          part_set: 'Zones left out',
          not_set: 'Not set',
          no_alarm: 'No alarm fitted',
        }),
        ['not_set', 'Alarm not set'],
        ['part_set', 'Alarm zones left out'],
      ),
      text('zones_left_out', 'Which zones were left out', when('alarm_set', 'part_set')),
      text('why_not_set', 'Why it was not set', when('alarm_set', 'not_set')),
    ],
  },
  {
    key: 'unlock',
    label: 'Unlock',
    icon: 'lock-open',
    checklist: items({
      entry: 'Doors and windows undamaged',
      panel: 'Alarm panel free of faults',
      inside: 'Inside walked and undisturbed',
      exits: 'Fire exits unlocked and clear',
    }),
    questions: [
      yesNo('outside_checked', 'Outside checked first'),
      troubling(
        choice('alarm_unset', 'Alarm unset', {
          unset: 'Unset by officer',
          found_unset: 'Found unset',
          left_set: 'Left set',
          no_alarm: 'No alarm fitted',
        }),
        ['found_unset', 'Alarm found unset'],
      ),
      yesNo('handed_over', 'Handed over to someone'),
      text('handed_to', 'Handed over to', when('handed_over', true)),
    ],
  },
  {
    key: 'key_service',
    label: 'Key service',
    icon: 'vpn-key',
    checklist: items({
      seal: 'Key pouch and seal intact',
      register: 'Key register signed',
      access: 'Access kept to the agreed areas',
      secured: 'Property secured afterwards',
    }),
    questions: [
      text('person', 'Person given access'),
      text('company', 'Their company', optional),
      troubling(yesNo('id_checked', 'ID checked'), [false, 'ID not checked']),
      text('authorised_by', 'Authorised by'),
      text('key_tag', 'Key tag', { placeholder: 'The number on the tag, never a code' }),
      troubling(yesNo('key_returned', 'Key returned'), [false, 'Key not returned']),
      text('key_holder', 'Who has the key now', when('key_returned', false)),
    ],
  },
  {
    key: 'escort',
    label: 'Escort',
    icon: 'directions-walk',
    checklist: items({
      identity: 'Person or consignment identified',
      route: 'Route checked and clear',
      accompanied: 'Accompanied the whole way',
      arrival: 'Safe arrival confirmed',
    }),
    questions: [
      text('escorted', 'Who or what was escorted'),
      text('from', 'From'),
      text('to', 'To'),
    ],
  },
  {
    key: 'fire_watch',
    label: 'Fire watch',
    icon: 'local-fire-department',
    roundIntervalKey: 'interval',
    checklist: items({
      extinguishers: 'Extinguishers in place and charged',
      exits: 'Escape routes and exits clear',
      combustibles: 'Combustibles away from heat',
      raise_alarm: 'Means of raising the alarm at hand',
      no_fire: 'No smoke, heat or smell of burning',
    }),
    questions: [
      choice('interval', 'Required interval', {
        15: '15 min',
        30: '30 min',
        60: '1 h',
        120: '2 h',
      }),
      choice('reason', 'Reason for the watch', {
        alarm_out: 'Fire alarm out of service',
        sprinklers_out: 'Sprinklers out of service',
        hot_work: 'Hot work',
        after_fire: 'After a fire',
        other: 'Another reason',
      }),
      text('other_reason', 'What the reason was', when('reason', 'other')),
      text('area', 'Area watched'),
    ],
  },
  {
    key: 'vacant_inspection',
    label: 'Vacant property inspection',
    icon: 'home-work',
    checklist: items({
      perimeter: 'Fences and gates intact',
      roof: 'Roof and gutters sound, seen from the ground',
      waste: 'No dumped waste or graffiti',
      post: 'Post and combustibles cleared',
      utilities: 'Utilities left as instructed',
    }),
    questions: [
      troubling(yesNo('entry_secure', 'All entry points secure'), [
        false,
        'Entry points not secure',
      ]),
      text('entry_details', 'Which were not secure', when('entry_secure', false)),
      troubling(yesNo('intrusion', 'Signs of intrusion'), [true, 'Signs of intrusion']),
      text('intrusion_details', 'What the signs were', when('intrusion', true)),
      troubling(yesNo('leaks', 'Leaks or damp'), [true, 'Leaks or damp']),
      text('leak_details', 'Where the leaks are', when('leaks', true)),
      text('electricity_meter', 'Electricity meter', optional),
      text('gas_meter', 'Gas meter', optional),
      text('water_meter', 'Water meter', optional),
    ],
  },
  {
    key: 'temporary_guard',
    label: 'Temporary guard',
    icon: 'security',
    checklist: items({
      briefing: 'Post instructions received',
      radio: 'Contact with control tested',
      access: 'Everyone entering was checked',
      post: 'Post staffed throughout',
      handover: 'Site secured or handed over',
    }),
    questions: [
      text('authorised_by', 'Authorised by'),
      yesNo('relieved', 'Relieved at the end'),
      text('relieved_by', 'Relieved by', when('relieved', true)),
    ],
  },
  {
    key: 'other',
    label: 'Other',
    icon: 'assignment',
    titleKey: 'title',
    needsNarrative: true,
    checklist: items({
      instructions: 'Instructions confirmed',
      task: 'Task carried out as instructed',
      secured: 'Property left secure',
    }),
    questions: [
      text('title', 'Title', { required: 'always', placeholder: 'Such as Welfare check' }),
    ],
  },
];

export const findServiceKind = (key: string): ServiceKind | undefined =>
  SERVICE_KINDS.find((kind) => kind.key === key);

/** The row of a kind that a company has added, before it is given its checklist. */
export const ownKind = (key: string, label: string): ServiceKind => ({
  key,
  label,
  icon: 'fact-check',
  checklist: [],
  questions: [],
});

/** The row that a report is filled in, judged and printed by: its kind's, with its own checklist. */
export function kindOf({
  kind,
  form,
}: Pick<ServiceDetails, 'kind' | 'form'>): ServiceKind | undefined {
  const builtIn = findServiceKind(kind);
  if (!form) return builtIn;
  const row = builtIn ?? { ...ownKind(kind, form.name), needsNarrative: !form.items.length };
  return { ...row, checklist: form.items };
}
