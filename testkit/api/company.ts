import {
  HOUR,
  offsetM,
  type Alarm,
  type Assignment,
  type Beat,
  type Checkpoint,
  type Client,
  type Property,
  type Schedule,
  type Shift,
} from '@patrol/core';
import { creation, type Member, type TestChange } from './caller';
import { startServer, type StillServer } from '../server/stillServer';
import { ORIGIN } from './api';
import type { ListenOptions } from '../server/listen';

/** A supervisor, two officers, and a property with three checkpoints 200 m apart. */
export class Company {
  supervisor!: Member;
  officer!: Member;
  colleague!: Member;
  client!: Client;
  property!: Property;
  checkpoints: Checkpoint[] = [];

  private constructor(readonly server: StillServer) {}

  static async on(server: StillServer): Promise<Company> {
    const company = new Company(server);
    const supervisor = (company.supervisor = await server.join('supervisor'));
    company.officer = await server.join('officer');
    company.colleague = await server.join('officer', 'Second officer');
    company.client = await supervisor.ok('POST', '/clients', {
      name: 'Example Storage',
      contactNote: 'Call the night desk',
    });
    company.property = await supervisor.ok('POST', '/properties', {
      clientId: company.client.id,
      name: 'North depot',
      address: '1 Example Road',
      accessNotes: 'Gate code 4711',
      ...ORIGIN,
    });
    for (const order of [0, 1, 2]) company.checkpoints.push(await company.addCheckpoint(order));
    return company;
  }

  /** The time this long from now. */
  at(offsetMs = 0): string {
    return this.server.clock.at(offsetMs);
  }

  async pass(ms: number): Promise<void> {
    this.server.clock.ms += ms;
    await this.server.sweep();
  }

  addCheckpoint(order: number): Promise<Checkpoint> {
    return this.supervisor.ok('POST', '/checkpoints', {
      propertyId: this.property.id,
      label: `Door ${order + 1}`,
      radiusM: 30,
      order,
      ...offsetM(ORIGIN, 200 * order, 0),
    });
  }

  /** A patrol that is due within the next hour. */
  assign(officer: Member = this.officer, fields: object = {}): Promise<Assignment> {
    return this.supervisor.ok('POST', '/assignments', {
      propertyId: this.property.id,
      officerId: officer.id,
      dueFrom: this.at(),
      dueTo: this.at(HOUR),
      ...fields,
    });
  }

  /** A beat from 20:00, with one officer all week. */
  addBeat(officer: Member | null = this.officer, fields: object = {}): Promise<Beat> {
    const beat = {
      name: 'North',
      startsAt: '20:00',
      officerIds: Array(7).fill(officer?.id ?? null),
    };
    return this.supervisor.ok('POST', '/beats', { ...beat, ...fields });
  }

  /** A patrol every night from 22:00 to 06:00, from today. */
  addSchedule(beat: { id: string }, fields: object = {}): Promise<Schedule> {
    return this.supervisor.ok('POST', '/schedules', {
      propertyId: this.property.id,
      beatId: beat.id,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      from: '22:00',
      to: '06:00',
      firstDate: this.at().slice(0, 10),
      ...fields,
    });
  }

  dispatch(officer: Member = this.officer, fields: object = {}): Promise<Alarm> {
    const alarm = { propertyId: this.property.id, type: 'intrusion', assignedTo: officer.id };
    return this.supervisor.ok('POST', '/alarms', { ...alarm, ...fields });
  }

  startShift(officer: Member = this.officer, fields: object = {}): Promise<Shift> {
    return officer.apply(
      creation('shift', { userId: officer.id, startedAt: this.at(), ...fields }),
    );
  }

  /** A check-in, now, at the centre of the checkpoint with this place in the route. */
  scan(patrol: { id: string }, index: number, fields: object = {}): TestChange {
    const { id: checkpointId, lat, lng } = this.checkpoints[index]!;
    const scan = { assignmentId: patrol.id, checkpointId, scannedAt: this.at(), lat, lng };
    return creation('scan', { ...scan, ...fields });
  }

  /** A draft incident report. */
  report(fields: object = {}, id?: string): TestChange {
    const report = { propertyId: this.property.id, type: 'incident', occurredAt: this.at() };
    return creation('report', { ...report, narrative: 'Fence cut.', ...fields }, id);
  }
}

export const startCompany = async (options?: ListenOptions): Promise<Company> =>
  Company.on(await startServer(options));
