import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { createAccount } from './accounts';
import type { Account, AccountDetails } from './accounts';
import { TestServer } from './server';

export interface Visitor extends Account {
  /** Signed in, in a browser context of its own. It is blank until `open`. */
  page: Page;
  /** Loads one of the app's routes, such as `/search`. */
  open: (route: string) => Promise<void>;
}

interface TestFixtures {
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

  signUp: async ({ browser, server, account, watchErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (details, device) => {
      const person = await account(details);
      const localStorage = [
        { name: 'session-token', value: person.token },
        { name: 'session-user', value: JSON.stringify(person.user) },
      ];
      const context = await browser.newContext({
        ...device,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      watchErrors(context);
      const page = await context.newPage();
      return { ...person, page, open: async (route) => void (await page.goto(`${server.url}/app${route}`)) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
