import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { dayInCare, FAMILY_WORDS } from '../backend/test/support/dayInCare.js';
import { startWorld } from '../backend/test/support/world.js';
import { signedInAs } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { openTab, shown, tap } from './support/steps.js';

const CARD_NUMBER = '4242424242424242';

/** A world whose DSN names a server of the test's own, which keeps whatever it is sent. */
const reporting = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  sentry: async ({}, use) => {
    const received = [];
    const server = createServer(async (request, response) => {
      received.push(`${request.url} ${JSON.stringify(request.headers)} ${await text(request)}`);
      response.setHeader('access-control-allow-origin', '*').end('{}');
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use({ received, dsn: `http://key@127.0.0.1:${server.address().port}/1` });
    server.close().closeAllConnections();
  },
  world: async ({ sentry }, use) => {
    const world = await startWorld({
      env: { WEB_DIR: process.env.WEB_DIR, SENTRY_DSN: sentry.dsn },
    });
    await use(world);
    await world.stop();
  },
});

const hasLoadedSentry = (page) => page.evaluate(() => '__SENTRY__' in window);

test('with no DSN, Sentry is not even loaded', async ({ world, open }) => {
  const page = await open(await world.addParent());
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Care updates' })).toBeChecked();
  expect(await hasLoadedSentry(page)).toBe(false);
});

reporting(
  'a crash is reported with its stack, and with no child, card or token data',
  async ({ world, sentry, browser }) => {
    const { parent, child, booking } = await dayInCare(world);
    const secrets = [
      ...FAMILY_WORDS,
      CARD_NUMBER,
      parent.token,
      child.id,
      booking.id,
      booking.qr_token,
    ];
    const context = await browser.newContext(signedInAs(parent, world.url));
    const page = await context.newPage();
    await page.goto(world.url);
    await expect.poll(() => hasLoadedSentry(page)).toBe(true);
    await openTab(page, 'Children');
    await expect(shown(page, child.name)).toBeVisible();

    await page.evaluate((words) => {
      console.log(...words);
      const reason = Object.fromEntries(words.map((word) => [word, word]));
      dispatchEvent(
        new PromiseRejectionEvent('unhandledrejection', { promise: Promise.resolve(), reason }),
      );
      setTimeout(() => {
        throw new RangeError(words.map((word) => `${word}\n    at ${word} (${word})`).join('\n'));
      });
    }, secrets);
    // A thread with no last message cannot be drawn.
    const broken = {
      items: [{ center_id: booking.center_id, center_name: child.name }],
      next_cursor: null,
    };
    await page.route('**/messages/threads', (route) => route.fulfill({ json: broken }));
    await openTab(page, 'Messages');
    await expect(shown(page, 'Something went wrong')).toBeVisible();

    await expect.poll(() => sentry.received.length).toBeGreaterThanOrEqual(3);
    const sent = sentry.received.join('\n');
    expect(sent).toContain('"type":"RangeError"');
    expect(sent).toMatch(/"type":"TypeError".*"lineno":\d+/);
    expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);

    await tap(page, 'Start again');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await context.close();
  },
);
