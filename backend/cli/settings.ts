import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { CommandError } from './failure';

export interface DataSettings {
  data: string;
}

export interface ServeSettings extends DataSettings {
  port: number;
  host: string;
  demo?: boolean;
  company?: string;
  timeZone?: string;
  tiles?: string;
  tilesCredit: string;
  trustProxy: string[];
  backups?: string;
  backupDays: number;
  logLevel: string;
}

function parseText(text: string): string {
  if (!text.trim()) throw new InvalidArgumentError('It cannot be empty.');
  return text.trim();
}

export const parsePath = (text: string): string => resolve(parseText(text));

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('Give a number from 1 to 65535, or 0 for any free port.');
  }
  return Number(text);
}

function parseDays(text: string): number {
  if (!/^\d{1,3}$/.test(text)) throw new InvalidArgumentError('Give a number such as 7, or 0.');
  return Number(text);
}

function parseTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give a time zone such as Europe/London.');
  }
}

function parseTiles(url: string): string {
  if (!/^https?:\/\/\S+$/.test(url) || ![/\{z\}/, /\{x\}/, /\{-?y\}/].every((p) => p.test(url))) {
    throw new InvalidArgumentError(
      'Give an address such as https://tiles.example.com/{z}/{x}/{y}.png.',
    );
  }
  return url;
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version > 0 && Number(bits) >= 1 && Number(bits) <= (version === 4 ? 32 : 128);
}

function parseProxies(text: string): string[] {
  if (text.trim() === 'none') return [];
  const proxies = text.split(',').map((proxy) => proxy.trim());
  if (!proxies.every((proxy) => proxy === 'loopback' || isAddressOrRange(proxy))) {
    throw new InvalidArgumentError(
      'Give "loopback", "none", or addresses and ranges such as 10.0.0.5,10.1.0.0/16.',
    );
  }
  return proxies;
}

export const dataOption = (): Option =>
  new Option('--data <dir>', 'the folder of the database and the photos')
    .env('PATROL_DATA')
    .argParser(parsePath)
    .default(resolve('data'), './data');

export const serveOptions = (): Option[] => [
  dataOption(),
  new Option('--port <n>', 'the port; 0 takes any free one')
    .env('PATROL_PORT')
    .argParser(parsePort)
    .default(8080),
  new Option('--host <address>', 'the address to listen on; 0.0.0.0 for all')
    .env('PATROL_HOST')
    .argParser(parseText)
    .default('127.0.0.1'),
  new Option('--demo', 'a throwaway database with a small fictional company'),
  new Option('--company <name>', "the company's name, at the first start")
    .env('PATROL_COMPANY')
    .argParser(parseText),
  new Option('--time-zone <zone>', "the company's zone, at the first start; else this machine's")
    .env('PATROL_TIME_ZONE')
    .argParser(parseTimeZone),
  new Option('--tiles <url>', "a tile address for the web app's map")
    .env('PATROL_TILES')
    .argParser(parseTiles),
  new Option('--tiles-credit <text>', 'the attribution that those tiles require')
    .env('PATROL_TILES_CREDIT')
    .default('', 'none'),
  new Option('--trust-proxy <addresses>', "proxies that may name the caller's address")
    .env('PATROL_TRUST_PROXY')
    .argParser(parseProxies)
    .default(['loopback'], 'loopback'),
  new Option('--backups <dir>', 'the folder of the rolling backups; else "backups" in --data')
    .env('PATROL_BACKUPS')
    .argParser(parsePath),
  new Option('--backup-days <n>', 'for how many days they are kept; 0 makes none')
    .env('PATROL_BACKUP_DAYS')
    .argParser(parseDays)
    .default(7),
  new Option('--log-level <level>', 'the least that is logged')
    .env('PATROL_LOG_LEVEL')
    .choices(['error', 'warn', 'info', 'debug', 'silent'])
    .default('warn'),
];

/** From the environment only: it may hold a password, and arguments show in the process list. */
export function readDatabaseUrl(): string | undefined {
  const url = process.env.DATABASE_URL?.trim() || undefined;
  if (url && !/^postgres(ql)?:\/\//.test(url)) {
    throw new CommandError('DATABASE_URL must begin with postgres://. Unset it to use SQLite.');
  }
  return url;
}
