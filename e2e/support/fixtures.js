import { test as base, expect } from '@playwright/test';
import { startWorld } from '../../backend/test/support/world.js';
import { signedInAs } from './browser.js';

export { expect };

export const test = base.extend({
  /** The real server with its jobs running, on an empty database. Its clock starts at WORLD_BEGINS. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  world: async ({}, use) => {
    const world = await startWorld({ live: true, env: { WEB_DIR: process.env.WEB_DIR } });
    await use(world);
    await world.stop();
  },

  /**
   * `open(person?, contextOptions?)` gives the app on a phone of its own. The test fails if the
   * page throws, or asks any other server for anything.
   */
  open: async ({ world, browser }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, options) => {
      const context = await browser.newContext({
        ...(person && signedInAs(person, world.url)),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (thrown) => faults.push(thrown.error().stack));
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(world.url))
          faults.push(request.url());
      });
      const page = await context.newPage();
      await page.goto(world.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
