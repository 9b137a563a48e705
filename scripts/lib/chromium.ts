import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findOnPath } from './path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else the system's browser, else one that Playwright installed. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map(findOnPath).find(Boolean) ||
    [chromium.executablePath()].find(existsSync)
  );
}

/** Keeps the browser off the network, and gives it a camera. */
export const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--use-fake-device-for-media-stream',
];
