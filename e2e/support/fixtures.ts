import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { createAccount } from './accounts';
import type { Account, AccountDetails } from './accounts';
import { TestServer } from './server';

interface Browsing {
  /** It is blank until `open`. */
  page: Page;
  /** Loads one of the app's routes, such as `/search`. */
  open: (route: string) => Promise<void>;
}

export type Visitor = Account & Browsing;

interface TestFixtures {
  /** A browser of its own, signed in as this account if there is one. `stored` is already in its storage. */
  browse: (
    person: Account | null,
    device?: BrowserContextOptions,
    stored?: Record<string, string>,
  ) => Promise<Browsing>;
  /** An account with a complete profile and no browser, for the other side of a journey. */
  account: (details?: AccountDetails) => Promise<Account>;
  signUp: (details?: AccountDetails, device?: BrowserContextOptions) => Promise<Visitor>;
  /** Fails the test if a page of this context throws. */
  watchErrors: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  /** `test.use({ samples: true })` seeds the sample data, at the cost of another server. */
  samples: boolean;
  /** Shared by a worker's tests, so each test makes accounts and listings of its own. */
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  samples: [false, { scope: 'worker', option: true }],

  server: [
    async ({ samples }, provide) => {
      const server = await TestServer.launch(samples);
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  watchErrors: async ({ server: _server }, provide) => {
    const errors: string[] = [];
    await provide((context) =>
      context.on('weberror', (event) => errors.push(event.error().stack ?? 'No stack')),
    );
    expect(errors, 'errors thrown in the page').toEqual([]);
  },

  context: async ({ context, watchErrors }, provide) => {
    watchErrors(context);
    await provide(context);
  },

  account: ({ server }, provide) => provide((details) => createAccount(server.url, details)),

  browse: async ({ browser, server, watchErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person, device, stored) => {
      const session = person && {
        'session-token': person.token,
        'session-user': JSON.stringify(person.user),
      };
      const localStorage = Object.entries({ ...stored, ...session }).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        ...device,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      watchErrors(context);
      const page = await context.newPage();
      return { page, open: async (route) => void (await page.goto(`${server.url}/app${route}`)) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  signUp: ({ account, browse }, provide) =>
    provide(async (details, device) => {
      const person = await account(details);
      return { ...person, ...(await browse(person, device)) };
    }),
});

export { expect };
