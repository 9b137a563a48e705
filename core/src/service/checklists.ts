import type { Checklist, ChecklistInput, ListedItem } from '../records/checklist';
import { PATROL } from '../records/patrol';
import type { ServiceDetails } from '../records/service';
import { Refusal } from '../refusal';
import { newService } from './details';
import { findServiceKind, ownKind, SERVICE_KINDS } from './kinds';
import type { ServiceKind } from './kindShape';

/** A kind of service at one property, or for the whole company. */
export type ChecklistPlace = Pick<ChecklistInput, 'work' | 'propertyId'>;

export const isOwnKind = ({ work, propertyId }: ChecklistPlace): boolean =>
  !propertyId && !findServiceKind(work);

/** In use or not. A device can hold a refused second one, which the server's comes before. */
export const checklistAt = <C extends Checklist>(
  checklists: C[],
  { work, propertyId }: ChecklistPlace,
): C | undefined =>
  checklists
    .filter((list) => list.work === work && list.propertyId === propertyId)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];

/** The property's list, or else the company's, or else the built-in one. Retired items included. */
export function itemsAt(checklists: Checklist[], place: ChecklistPlace): ListedItem[] {
  const list = checklistAt(checklists, place);
  // A retired kind keeps its list, for the visits that were planned before.
  if (list && (list.active || isOwnKind(list))) return list.items;
  if (place.propertyId) return itemsAt(checklists, { ...place, propertyId: null });
  return findServiceKind(place.work)?.checklist.map((item) => ({ ...item, retired: false })) ?? [];
}

/** Of a built-in kind or the company's own, also once it is retired. */
export const kindName = (checklists: Checklist[], work: string): string | undefined =>
  findServiceKind(work)?.label ??
  checklistAt(checklists, { work, propertyId: null })?.name ??
  undefined;

/** The kinds that new work can be of: the built-in ones, then the company's by name. */
export const offeredKinds = (checklists: Checklist[]): ServiceKind[] => [
  ...SERVICE_KINDS,
  ...checklists
    .filter((list) => list.active && isOwnKind(list))
    .map(({ work, name }) => ownKind(work, name ?? work))
    .sort((a, b) => a.label.localeCompare(b.label)),
];

/** A new service, with its copy of the checklist that now holds at the property. */
export function beginService(
  checklists: Checklist[],
  work: string,
  propertyId: string,
): ServiceDetails {
  const name = kindName(checklists, work);
  if (!name) return newService(work);
  const items = itemsAt(checklists, { work, propertyId }).flatMap(({ retired, ...item }) =>
    retired ? [] : item,
  );
  return { ...newService(work), form: { name, items } };
}

/** Refuses a checklist that does not fit among the others. The app and the server both ask here. */
export function requireFittingChecklist(others: Checklist[], list: ChecklistInput): void {
  const { work, name, active } = list;
  if (work === PATROL) throw new Refusal('invalid', 'A patrol has checkpoints, and no checklist.');
  if (checklistAt(others, list)) {
    throw new Refusal('invalid', 'There is such a checklist already. Change that one.');
  }
  if (!isOwnKind(list)) {
    if (!kindName(others, work)) throw new Refusal('invalid', 'Add this kind of service first.');
    if (name) throw new Refusal('invalid', "Only the company's own kind of service takes a name.");
    return;
  }
  if (!name) throw new Refusal('invalid', 'Enter a name for the kind of service.');
  const names = [PATROL, ...offeredKinds(others).map(({ label }) => label.toLowerCase())];
  if (active && names.includes(name.toLowerCase())) {
    throw new Refusal('invalid', `There is already a kind of work called ${name}.`);
  }
}
