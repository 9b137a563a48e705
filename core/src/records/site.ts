import { z } from 'zod';
import type { Instant } from '../time';
import { briefingFields } from './briefing';
import {
  chosenId,
  idField,
  latField,
  lngField,
  optionalText,
  radiusField,
  requiredText,
  zoneField,
  type Stored,
} from './fields';
import type { Viewer } from './kindRow';

export const clientInput = z.object({
  name: requiredText('a name'),
  contactNote: optionalText(),
  active: z.boolean().default(true),
});
export type ClientInput = z.output<typeof clientInput>;

export interface Client extends Stored, Omit<ClientInput, 'contactNote'> {
  /** Supervisors only. */
  contactNote?: string | null;
  createdAt: Instant;
}

export function officersClient(client: Client): Client {
  const { id, name, active, createdAt, updatedAt, formerly } = client;
  return { id, name, active, createdAt, updatedAt, formerly };
}

export const propertyInput = z.object({
  clientId: chosenId('a client'),
  name: requiredText('a name'),
  address: requiredText('an address', 500),
  lat: latField,
  lng: lngField,
  /** If it is not the company's. */
  timeZone: zoneField.nullish(),
  accessNotes: optionalText(),
  ...briefingFields,
  regularOfficerIds: z.array(idField).max(200, 'Name at most 200 officers.').default([]),
  active: z.boolean().default(true),
});
export type PropertyInput = z.output<typeof propertyInput>;

export interface Property extends Stored, Omit<PropertyInput, 'accessNotes' | 'regularOfficerIds'> {
  /** Absent for an officer who has no unfinished work there and is not one of its regulars. */
  accessNotes?: string | null;
  /** When the notice got its present words. */
  noticePostedAt?: Instant;
  /** Supervisors only. */
  regularOfficerIds?: string[];
  /** For an officer who is one of them. */
  regular?: true;
}

export function officersProperty(property: Property, viewer: Viewer): Property | null {
  const { id, clientId, name, address, lat, lng, active, updatedAt, formerly } = property;
  if (!active && !viewer.holds('retired', id)) return null;
  const zone = property.timeZone ? { timeZone: property.timeZone } : {};
  const isRegular = active && property.regularOfficerIds?.includes(viewer.user.id);
  const regular = isRegular ? { regular: true as const } : {};
  const listed = {
    id,
    clientId,
    name,
    address,
    lat,
    lng,
    ...zone,
    ...regular,
    active,
    updatedAt,
    formerly,
  };
  if (!viewer.holds('notes', id)) return listed;
  const { accessNotes, contacts, keyNumber, hazards, notice, noticePostedAt } = property;
  return { ...listed, accessNotes, contacts, keyNumber, hazards, notice, noticePostedAt };
}

export const checkpointInput = z.object({
  propertyId: chosenId('a property'),
  label: requiredText('a label'),
  lat: latField,
  lng: lngField,
  radiusM: radiusField,
  order: z.int('Give the place in the route as a whole number.'),
  instruction: optionalText(),
  active: z.boolean().default(true),
});
export type CheckpointInput = z.output<typeof checkpointInput>;

export interface Checkpoint extends Stored, CheckpointInput {
  createdAt: Instant;
  /** Its printed QR tag, known by the hash of its code. */
  tag?: { hash: string; issuedAt: Instant } | null;
  /** The tags that were replaced or removed, oldest first. Present once it has had a tag. */
  formerTags?: { hash: string; until: Instant }[];
}

export const wasTagged = ({ formerTags }: Checkpoint): boolean => formerTags !== undefined;

/** The seal of a tagged checkpoint holds its codes, which officers do not get even encrypted. */
export const officersCheckpoint = (checkpoint: Checkpoint): Checkpoint =>
  wasTagged(checkpoint) ? { ...checkpoint, seal: undefined } : checkpoint;

/** What a report needs of a checkpoint, which is neither its place nor its instruction. */
export type CheckpointListing = Pick<Checkpoint, 'id' | 'label' | 'order' | 'active' | 'createdAt'>;

export const inRouteOrder = (a: CheckpointListing, b: CheckpointListing): number =>
  a.order - b.order || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);
