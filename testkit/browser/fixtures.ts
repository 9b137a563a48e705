import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { LatLng } from '@patrol/core';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { Api, ORIGIN, SUPERVISOR, type Credentials } from '../api/api';
import { startTestServer, type TestServer, type TestServerOptions } from '../server/testServer';

export { expect };

export type Position = LatLng & { accuracyM?: number };
export type Tab = 'Home' | 'Alarms' | 'Reports' | 'Map' | 'Profile';

export interface PhoneOptions extends Omit<BrowserContextOptions, 'geolocation'> {
  position?: Position;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on a database of its own. */
  server: TestServer;
  /** Signed in as the first supervisor. */
  api: Api;
  /** A device of its own, at the sign-in screen. Permissions that are not listed are denied. */
  newPhone(options?: PhoneOptions): Promise<Page>;
  /** The same, signed in and at Home. */
  phoneOf(user: Credentials, options?: PhoneOptions): Promise<Page>;
}

const toGeolocation = ({ lat, lng, accuracyM = 5 }: Position) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

export const moveTo = (page: Page, position: Position) =>
  page.context().setGeolocation(toGeolocation(position));

export const tab = (page: Page, name: Tab) => page.getByRole('tab', { name });

export async function signIn(page: Page, { email, password }: Credentials) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

function raisePolicyViolations() {
  document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
    throw new Error(`Content Security Policy: ${violatedDirective} blocked ${blockedURI}`);
  });
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const webRoot = resolve(process.env.PATROL_WEB_DIR ?? 'dist/web');
    if (!existsSync(webRoot)) throw new Error(`${webRoot} is missing. Run npm run build.`);
    const server = await startTestServer({ webRoot, ...serverOptions });
    await use(server);
    await server.stop();
  },

  api: async ({ server }, use) => use(await Api.signIn(server.url, SUPERVISOR)),

  newPhone: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async ({ position = ORIGIN, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        geolocation: toGeolocation(position),
        permissions: ['geolocation', 'camera', 'notifications'],
        ...options,
      });
      context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
      await context.addInitScript(raisePolicyViolations);
      const page = await context.newPage();
      pages.push(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  phoneOf: ({ newPhone }, use) =>
    use(async (user, options) => {
      const page = await newPhone(options);
      await signIn(page, user);
      await expect(tab(page, 'Home')).toBeVisible();
      return page;
    }),
});
