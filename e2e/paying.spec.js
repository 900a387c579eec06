import { expect, test } from './support/fixtures.js';
import { button, field, fill, payByCard, shown, tap } from './support/steps.js';

const confirmation = (page) => page.getByRole('heading', { name: 'Booking confirmed' });

async function openPay({ world, open }) {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.hold(center);
  const page = await open(parent);
  await tap(page, /^Finish booking/);
  const charges = async () => (await world.ctx.gateway.ledger()).map(({ status }) => status);
  return { page, parent, charges };
}

test('a mistyped, expired or declined card is named as such, and what was typed stays', async ({
  world,
  open,
}) => {
  const { page, charges } = await openPay({ world, open });
  const sent = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  await expect(shown(page, 'Test payment: no money moves')).toBeVisible();
  await fill(page, { 'Card number': '4242424242424241', Expiry: '0120', 'Security code': '987' });
  await tap(page, 'Pay $45.00');
  await expect(field(page, 'Card number')).toHaveAccessibleDescription(/not a valid card number/);
  await expect(field(page, 'Expiry')).toHaveAccessibleDescription(/has expired/);

  await payByCard(page, '4000000000000002');
  await expect(shown(page, 'Your bank declined this card. You were not charged.')).toBeVisible();
  await expect(field(page, 'Card number')).toHaveValue('4000 0000 0000 0002');
  await payByCard(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await charges()).toEqual(['declined', 'succeeded']);
  expect(sent.join() + (await page.evaluate(() => JSON.stringify(localStorage)))).not.toMatch(
    /4242 ?4242|4000 ?0000/,
  );
});

test('a doubled tap on Pay charges once', async ({ world, open }) => {
  const { page, charges } = await openPay({ world, open });
  await fill(page, { 'Card number': '4242424242424242', Expiry: '1239', 'Security code': '123' });
  await button(page, 'Pay $45.00').evaluate((pay) => [pay.click(), pay.click()]);
  await expect(confirmation(page)).toBeVisible();
  expect(await charges()).toEqual(['succeeded']);
});

test('a pending card waits on the bank, and then confirms by itself', async ({ world, open }) => {
  const { page, charges } = await openPay({ world, open });
  await payByCard(page, '4000000000003220');
  await expect(shown(page, 'Confirming with your bank')).toBeVisible();
  await expect(confirmation(page)).toBeVisible();
  expect(await charges()).toEqual(['succeeded']);
});

test('a charge whose answer the gateway loses is reconciled', async ({ world, open }) => {
  const { page, charges } = await openPay({ world, open });
  await payByCard(page, '4000000000000119');
  await expect(confirmation(page)).toBeVisible();
  expect(await charges()).toEqual(['succeeded']);
});

test('a payment whose answer never reaches the phone still ends confirmed', async ({
  world,
  open,
}) => {
  const { page, charges } = await openPay({ world, open });
  await page.route('**/pay', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await payByCard(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await charges()).toEqual(['succeeded']);
});
