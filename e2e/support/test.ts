import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { openApi, widerSystem, type Api, type Send } from './api';
import { startDemoServer, type DemoServer, type DemoUser } from './demo-server';

export { expect } from '@playwright/test';
export { expectAccessible } from './accessible';
export { PHONE, SMALL_PHONE, TABLET } from './screens';
export { signIn, waitForOfflineCopy } from './sign-in';

type Fixtures = {
  /** The number of sample waybills in SH01. Set it with `test.use`. */
  demoCount: number;
  /** Each test has a real server and database of its own. */
  server: DemoServer;
  apiAs(user: DemoUser): Promise<Api>;
  integration: Send;
  /** Another device: a browser context with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  watchForFaults(context: BrowserContext): void;
};

export const test = base.extend<Fixtures>({
  demoCount: [30, { option: true }],

  server: async ({ demoCount }, provide) => {
    const server = await startDemoServer(demoCount);
    await provide(server);
    await server.dispose();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  apiAs: ({ server }, provide) => provide((user) => openApi(server.url, user)),
  integration: ({ server }, provide) => provide(widerSystem(server.url)),

  // Every test also shows that the app throws nothing, keeps to its content security policy and calls no other host.
  watchForFaults: async ({ server }, provide) => {
    const faults: string[] = [];
    await provide((context) => {
      context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
      context.on(
        'console',
        (message) => /Content Security Policy/i.test(message.text()) && faults.push(message.text()),
      );
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && origin !== server.url) faults.push(`other host: ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },
  context: async ({ context, watchForFaults }, provide) => {
    watchForFaults(context);
    await provide(context);
  },
  newDevice: async ({ browser, server, viewport, watchForFaults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, viewport, ...options });
      contexts.push(context);
      watchForFaults(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
