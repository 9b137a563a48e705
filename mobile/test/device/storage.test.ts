import { phone } from '../support/phone';
import { adapter } from './adapters';

beforeEach(() => phone.reset());

async function openNotes() {
  const sql = await adapter('sqlite').openConnection();
  await sql.exec(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; CREATE TABLE IF NOT EXISTS notes (text)',
  );
  return {
    sql,
    add: (text: string) => sql.run('INSERT INTO notes VALUES (?)', [text]),
    texts: async () =>
      (await sql.all<{ text: string }>('SELECT text FROM notes', [])).map((row) => row.text),
  };
}

describe('database', () => {
  test('a runtime has one connection', async () => {
    const { openConnection } = adapter('sqlite');
    const [first, second] = await Promise.all([openConnection(), openConnection()]);
    expect(first).toBe(second);
  });

  test('a kill keeps what was committed and nothing else', async () => {
    const { sql, add } = await openNotes();
    await add('kept');
    await sql.exec('BEGIN');
    await add('half done');
    void sql.exec('COMMIT');
    phone.kill();
    expect(await (await openNotes()).texts()).toEqual(['kept']);
  });

  test('a lost handle is reopened with its pragmas, and the statement runs once', async () => {
    const { sql, add, texts } = await openNotes();
    await sql.exec('BEGIN IMMEDIATE');
    await sql.exec('COMMIT');
    phone.loseDatabaseHandle();
    await add('once');
    expect(await texts()).toEqual(['once']);
    expect(await sql.all('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
  });

  test('a handle lost inside a transaction fails all of it, and the next one works', async () => {
    const { sql, add, texts } = await openNotes();
    await sql.exec('BEGIN IMMEDIATE');
    await add('record');
    phone.loseDatabaseHandle();
    await expect(add('outbox entry')).rejects.toThrow('NullPointerException');
    await expect(sql.exec('COMMIT')).rejects.toThrow('NullPointerException');
    await sql.exec('ROLLBACK');
    await add('next');
    expect(await texts()).toEqual(['next']);
  });

  test('any other error reaches the caller', async () => {
    const { sql } = await openNotes();
    await expect(sql.all('SELECT * FROM missing', [])).rejects.toThrow('no such table');
  });
});

describe('token', () => {
  test('it is readable on a locked phone after a kill, until erased', async () => {
    await adapter('tokenVault').tokenVault.write('token');
    phone.lock();
    phone.kill();
    const { tokenVault } = adapter('tokenVault');
    expect(await tokenVault.read()).toBe('token');
    await tokenVault.erase();
    expect(await tokenVault.read()).toBeNull();
  });

  test('an unavailable keychain never reads as signed out', async () => {
    await adapter('tokenVault').tokenVault.write('token');
    phone.reboot();
    const outcome = await adapter('tokenVault')
      .tokenVault.read()
      .catch(() => 'unavailable');
    expect(outcome).toBe(phone.isAndroid ? 'token' : 'unavailable');
  });
});
