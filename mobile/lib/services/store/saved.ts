import type { Tx } from './database';

/** A small value that outlives restarts: a cursor, a retry time, text being typed. */
export interface Saved<T> {
  readonly topic: `saved:${string}`;
  read(tx: Tx): Promise<T | null>;
  /** Null erases it. */
  write(tx: Tx, value: T | null): Promise<void>;
}

export function saved<T>(key: string): Saved<T> {
  const topic = `saved:${key}` as const;
  return {
    topic,
    async read(tx) {
      const [row] = await tx.all<{ value: string }>(
        'SELECT value FROM notes WHERE account = ? AND key = ?',
        tx.account,
        key,
      );
      return row ? (JSON.parse(row.value) as T) : null;
    },
    async write(tx, value) {
      tx.touch(topic);
      await (value === null
        ? tx.run('DELETE FROM notes WHERE account = ? AND key = ?', tx.account, key)
        : tx.run('REPLACE INTO notes VALUES (?, ?, ?)', tx.account, key, JSON.stringify(value)));
    },
  };
}

/** What follows `prefix` in the keys that have a value. */
export async function savedUnder(tx: Tx, prefix: string): Promise<string[]> {
  const rows = await tx.all<{ key: string }>(
    'SELECT key FROM notes WHERE account = ? AND key GLOB ?',
    tx.account,
    `${prefix}*`,
  );
  return rows.map(({ key }) => key.slice(prefix.length));
}
