import {
  beginService,
  checklistInput,
  findServiceKind,
  requireFittingChecklist,
  type Report,
} from '@patrol/core';
import type { Feature } from '../../feature';
import type { Reader } from '../../records/reader';
import { supervisorEdited } from '../../records/rule';

/**
 * A report's service, with the copy of its checklist that counts. A save that leaves the copy out
 * keeps it, and the first submission fixes it. With none at all, a built-in kind has its built-in
 * list, and the company's own kind gets a copy now.
 */
export async function withChecklistCopy(
  reader: Reader,
  { service, propertyId }: Pick<Report, 'service' | 'propertyId'>,
  current: Report | null,
): Promise<Report['service']> {
  if (!service) return null;
  const { form: sent, ...details } = service;
  const sameKind = current?.service?.kind === service.kind;
  const kept = sameKind ? current.service?.form : undefined;
  let form = sameKind && current.version > 0 ? kept : (sent ?? kept);
  if (!form && !findServiceKind(service.kind)) {
    form = beginService(await reader.all('checklist'), service.kind, propertyId).form;
  }
  return form ? { ...details, form } : details;
}

const checklist = supervisorEdited(
  'checklist',
  '/checklists',
  checklistInput,
  async (input, writer, current) => {
    // A checklist stays with its kind and its property.
    const { work, propertyId } = current ?? input;
    const next = { ...input, work, propertyId };
    if (propertyId) await writer.parent('property', propertyId);
    const others = (await writer.all('checklist')).filter(({ id }) => id !== current?.id);
    requireFittingChecklist(others, next);
    return next;
  },
);

export const checklists = { kinds: { checklist } } satisfies Feature;
