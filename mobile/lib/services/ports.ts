/**
 * What the store, the sync engine and the tracker need from their surroundings. The app passes
 * device adapters; the simulation and the benchmarks pass Node's equivalents.
 */

export type SqlValue = string | number | null;

/** One SQLite connection. The store never overlaps calls on it. */
export interface SqlConnection {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface PhotoUpload {
  id: string;
  url: string;
  token: string;
  /** Multipart fields, sent before the part named `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
}

/** JPEG files that outlive restarts and updates, named by photo id. */
export interface PhotoFiles {
  /** Resolves once the picture at `sourceUri` is safely stored. */
  keep(id: string, sourceUri: string): Promise<void>;
  copy(fromId: string, toId: string): Promise<void>;
  /** Removing a missing file is harmless. */
  remove(id: string): Promise<void>;
  /** An address that `Image` can show, or null if this device has no such file. */
  uri(id: string): Promise<string | null>;
  /** Resolves on any HTTP status; rejects if no reply came. */
  upload(request: PhotoUpload): Promise<{ status: number; body: string }>;
}

/** Holds the session's token, and others by `slot`. `read` rejects while the keychain is unavailable. */
export interface TokenVault {
  read(slot?: string): Promise<string | null>;
  write(token: string, slot?: string): Promise<void>;
  erase(slot?: string): Promise<void>;
}

export interface DeviceClock {
  /** Milliseconds since 1970 by the device's own clock, which may be wrong. */
  now(): number;
  /**
   * Milliseconds since the device started, which no setting of its clock moves. It may stop in sleep.
   * Without it, a clock is seen to be set back only when it reads earlier than before.
   */
  uptime?(): number;
  /** Calls back after `ms`; the result cancels it. */
  after(ms: number, callback: () => void): () => void;
}

/** A position as the device reported it. */
export interface DeviceFix {
  lat: number;
  lng: number;
  /** Unfiltered: null, zero and negative values all mean unknown. */
  accuracyM: number | null;
  /** As the receiver dated it, until `ServerClock` has put it on the device's clock. */
  timestamp: number;
  /** What that added. */
  redatedMs?: number;
  /** Null where the platform cannot tell. */
  mocked: boolean | null;
}
