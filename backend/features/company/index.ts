import {
  COMPANY_ID,
  companyInput,
  DEFAULT_COMPANY,
  recordReply,
  Refusal,
  zoneOf,
  type Company,
} from '@patrol/core';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { Reader } from '../../records/reader';
import { applyAlone, editBody, editEnvelope } from '../../records/routes';
import { supervisorEdited, type ChangeRule } from '../../records/rule';
import { transact } from '../../records/transact';
import { knownZone } from './zones';

export const readCompany = async (reader: Reader): Promise<Company> =>
  (await reader.get('company', COMPANY_ID)) ?? DEFAULT_COMPANY;

/** A property's own zone, or else the company's. */
export const zoneAt = async (reader: Reader, propertyId: string): Promise<string> =>
  zoneOf(await reader.parent('property', propertyId), await readCompany(reader));

/** The settings give the first values only. Of processes that start at once, one stores them. */
async function foundCompany(deps: Deps): Promise<void> {
  if (await new Reader(deps.db).get('company', COMPANY_ID)) return;
  await transact(deps, async (writer) => {
    if (await writer.get('company', COMPANY_ID)) return;
    const { companyName: name, timeZone } = deps;
    // Tracks from before there was a period wait for a supervisor to confirm it.
    const point = await writer.db.selectFrom('points').select('id').limit(1).executeTakeFirst();
    writer.put('company', { ...DEFAULT_COMPANY, name, timeZone, trackRetentionConfirmed: !point });
  });
}

const edited = supervisorEdited('company', '/company', companyInput, async (input) => ({
  ...input,
  timeZone: knownZone(input.timeZone),
}));

const change: ChangeRule = async (writer, user, edit) => {
  const { id, record } = edit;
  if (id !== COMPANY_ID || !record) {
    throw new Refusal('forbidden', 'There is one company. It can be changed, and not replaced.');
  }
  const confirmed = record.trackRetentionDays ? { trackRetentionConfirmed: true } : {};
  await edited.change(writer, user, { ...edit, record: { ...confirmed, ...record } });
};

function routes(api: Api, deps: Deps): void {
  api.addHook('onReady', () => foundCompany(deps));
  api.get('/company', { config: { reply: recordReply }, schema: { summary: 'The company' } }, () =>
    readCompany(new Reader(deps.db)),
  );
  api.patch(
    '/company',
    {
      config: { access: 'supervisor', body: editBody(companyInput.shape), reply: recordReply },
      schema: { summary: 'Change the company', body: editEnvelope },
    },
    ({ user, body }) =>
      transact(deps, (writer) =>
        applyAlone(deps, writer, user, body.changeId, {
          kind: 'company',
          id: COMPANY_ID,
          baseUpdatedAt: body.baseUpdatedAt ?? undefined,
          record: body,
        }),
      ),
  );
}

export const company = { kinds: { company: { change } }, routes } satisfies Feature;
