import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readFile, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import Database from 'better-sqlite3';
import { Phone, type PhonePorts, type Session } from '@/lib/services/phone';
import type { PhotoFiles, PhotoUpload, SqlConnection, TokenVault } from '@/lib/services/ports';
import { systemClock } from '@/lib/services/systemClock';
import type { Credentials } from '../api/api';
import { multipart, type Call } from '../api/http';

/** The device adapter's part, played by the same SQLite. Like it, this keeps its statements. */
export function sqliteConnection(db: Database.Database): SqlConnection {
  const kept = new Map<string, Database.Statement>();
  const prepared = (sql: string) => kept.get(sql) ?? kept.set(sql, db.prepare(sql)).get(sql)!;
  return {
    exec: async (sql) => void db.exec(sql),
    run: async (sql, params) => void prepared(sql).run(params),
    all: async <Row>(sql: string, params: unknown[]) => prepared(sql).all(params) as Row[],
  };
}

export function memoryVault(): TokenVault {
  const tokens = new Map<string | undefined, string>();
  return {
    read: async (slot) => tokens.get(slot) ?? null,
    write: async (token, slot) => void tokens.set(slot, token),
    erase: async (slot) => void tokens.delete(slot),
  };
}

export function uploadCall({ fields, token }: PhotoUpload, jpeg: Buffer): Call {
  const call = multipart(fields, jpeg);
  return { ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } };
}

function photoFolder(dir: string): PhotoFiles {
  const path = (id: string) => join(dir, `${id}.jpg`);
  return {
    keep: (id, source) => copyFile(source, path(id)),
    copy: (from, to) => copyFile(path(from), path(to)),
    remove: (id) => rm(path(id), { force: true }),
    uri: async (id) => (existsSync(path(id)) ? path(id) : null),
    async upload(request) {
      const { body, headers } = uploadCall(request, await readFile(path(request.id)));
      const { status, data } = await axios.post(request.url, body, {
        ...{ headers, signal: request.signal },
        ...{ responseType: 'text', validateStatus: null, proxy: false },
      });
      return { status, body: data };
    },
  };
}

export interface NodePhone {
  phone: Phone;
  signIn(server: string, user: Credentials): Promise<Session>;
  /** Kills the app and starts it again on the same storage. */
  restart(): Promise<NodePhone>;
  close(): void;
}

/** The app's real store and sync engine on a SQLite file in `dir`, with no screens. */
export async function openNodePhone(
  dir: string,
  ports: Partial<PhonePorts> = {},
): Promise<NodePhone> {
  await mkdir(dir, { recursive: true });
  const db = new Database(join(dir, 'patrol.db'));
  const kept = { vault: memoryVault(), ...ports };
  const phone = await Phone.open({
    connection: sqliteConnection(db),
    http: axios.create({ proxy: false, maxRedirects: 0 }),
    photos: photoFolder(dir),
    clock: systemClock,
    newId: randomUUID,
    random: Math.random,
    ...kept,
  });
  const close = () => {
    phone.session?.sync.stop();
    db.close();
  };
  return {
    phone,
    signIn: (server, user) => phone.signIn(server, user),
    restart: () => (close(), openNodePhone(dir, kept)),
    close,
  };
}
