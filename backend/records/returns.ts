import { keysOf, kindRow, withBothPasts, type Kind, type RecordOf, type User } from '@patrol/core';
import { unknownParent } from './reader';
import type { Fork, KindRules } from './rule';
import { follows, type Version } from './seal';
import type { Writer } from './writer';

/** Devices return in no set order, so what a record rests on may come from another. */
async function requireParents<K extends Kind>(
  writer: Writer,
  { returned }: KindRules<K>,
  kind: K,
  record: RecordOf[K],
): Promise<void> {
  const { ownerId, propertyId, parentId } = keysOf(kind, record);
  const needs = async (kinds: Kind[], id: string | null): Promise<void> => {
    if (!id || id === record.id) return;
    for (const candidate of kinds) if (await writer.get(candidate, id)) return;
    throw unknownParent(kinds[0] ?? kind);
  };
  await needs(['property'], propertyId);
  await needs(kindRow(kind).parents ?? [], parentId);
  for (const id of [ownerId, ...(returned?.names?.(record) ?? [])]) await needs(['user'], id);
}

/** The later edit by a supervisor, or if there was none, the version that came first. */
function prefer<K extends Kind>(a: Version<K>, b: Version<K>): Version<K> {
  const lead = a.descent.editedAt - b.descent.editedAt || b.issuedAt - a.issuedAt;
  return lead > 0 ? a : b;
}

/** Both lines changed the record, each knowing nothing of the other. */
async function rejoin<K extends Kind>(
  writer: Writer,
  { returned: rules }: KindRules<K>,
  kind: K,
  user: User,
  [stored, returned]: [Version<K>, Version<K>],
): Promise<void> {
  // A deletion gives way to work that it never saw.
  if (!returned.record) return;
  const [first, second] =
    stored.issuedAt < returned.issuedAt ? [stored, returned] : [returned, stored];
  const fork: Fork<RecordOf[K]> = {
    stored: stored.record,
    returned: returned.record,
    first: first.record ?? returned.record,
    second: second.record ?? returned.record,
    preferred: prefer(stored, returned).record ?? returned.record,
  };
  const joined = rules?.join ? await rules.join(writer, fork, user) : fork.preferred;
  if (!joined) return;
  const now = { until: writer.instant, version: writer.creationTime() };
  writer.join(kind, withBothPasts(kind, { ...fork, joined }, now), returned);
}

/**
 * Takes a version that a restore may have lost. It is stored just as it was issued, unless the server
 * holds one that follows it, as it always does when nothing was lost.
 */
export async function takeBack<K extends Kind>(
  writer: Writer,
  rules: KindRules<K>,
  user: User,
  { kind, id }: { kind: K; id: string },
  returned: Version<K>,
): Promise<void> {
  if (rules.returned?.accepts?.(user) === false) return;
  await writer.entry(kind, id);
  const stored = writer.versionOf(kind, id);
  if (!stored || !follows(stored, returned)) {
    if (returned.record) await requireParents(writer, rules, kind, returned.record);
    if (!stored || follows(returned, stored)) writer.reinstate(kind, id, returned);
    else await rejoin(writer, rules, kind, user, [stored, returned]);
  }
  const before: RecordOf[K] | null = stored ? stored.record : null;
  const after = await writer.get(kind, id);
  await rules.returned?.afterwards?.(writer, { id, before, after, returned: returned.record });
}
