import { TEST_TOKENS } from '#rules/testCards';
import { dayInCare, TODAY } from '../backend/test/support/dayInCare.js';
import { PASSWORD } from '../backend/test/support/fixtures.js';
import { expect, test } from './support/fixtures.js';
import { button, fill, openTab, shown, tap } from './support/steps.js';

async function openSettings(open, person) {
  const page = await open(person);
  await openTab(page, 'Settings');
  return page;
}

test('a name can be corrected, but not emptied', async ({ world, open }) => {
  const page = await openSettings(open, await world.addParent());
  await tap(page, /^Change your name/);
  await fill(page, { 'Full name': '  ' });
  await tap(page, 'Save');
  await expect(shown(page, /^Enter your full name/)).toBeVisible();
  await fill(page, { 'Full name': 'Zoë O’Neill' });
  await tap(page, 'Save');
  await expect(button(page, 'Change your name, Zoë O’Neill')).toBeVisible();
});

test('a new password signs the other phone out, and works after signing out', async ({
  world,
  open,
}) => {
  const parent = await world.addParent();
  const account = { email: parent.profile.email, password: PASSWORD };
  const otherPhone = await open(await world.nobody.ok.post('/auth/sign-in', account));
  const page = await openSettings(open, parent);

  await tap(page, 'Change password');
  await fill(page, { 'Current password': 'a wrong guess', 'New password': 'a better secret' });
  await tap(page, 'Save password');
  await expect(shown(page, 'That is not your current password.')).toBeVisible();
  await fill(page, { 'Current password': PASSWORD });
  await tap(page, 'Save password');
  await tap(page, 'Done');
  await expect(button(otherPhone, 'Sign in')).toBeVisible();

  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(page, 'You are signed out.')).toBeVisible();
  expect((await parent.get('/me')).status).toBe(401);
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({});
  await fill(page, { 'E-mail': account.email, Password: 'a better secret' });
  await tap(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a saved card can be removed', async ({ world, open }) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const card = { brand: 'Visa', last4: '4242' };
  await parent.pay((await parent.hold(center)).body, TEST_TOKENS.approve, { card, save: true });
  const page = await openSettings(open, parent);
  await tap(page, 'Saved cards');
  await tap(page, 'Remove Visa ending in 4242');
  await tap(page, 'Remove card');
  await expect(shown(page, 'No saved cards')).toBeVisible();
});

test('a switch that the server did not take goes back, and says why', async ({ world, open }) => {
  const page = await openSettings(open, await world.addParent());
  const toggle = page.getByRole('switch', { name: 'Care updates' });
  await expect(toggle).toBeChecked();
  const error = { code: 'unavailable', message: 'The service is busy right now.' };
  await page.route('**/me/notif-prefs', (route) => route.fulfill({ status: 503, json: { error } }));
  await toggle.click();
  await expect(shown(page, error.message)).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('deleting an account shows what is refunded and lost, then closes it', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.book(center, TODAY);
  await parent.book(center, { full_day: true });
  const page = await openSettings(open, parent);

  await tap(page, 'Delete account');
  const under = (title) => page.getByRole('heading', { name: title }).locator('..');
  await expect(under('Cancelled with no refund')).toContainText('$45.00');
  await expect(under('Cancelled and refunded in full')).toContainText('$90.00');
  await tap(page, 'Delete my account');
  await expect(shown(page, 'You lose what you paid for 1 booking.')).toBeVisible();
  await tap(page, 'Delete for good');

  await expect(shown(page, /^Your account is closed/)).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({});
  await expect.poll(() => world.ctx.db.all('SELECT id FROM children')).toEqual([]);
});

test('an account cannot be deleted until its child has been collected', async ({ world, open }) => {
  const { parent, checkOut } = await dayInCare(world);
  const page = await openSettings(open, parent);
  await tap(page, 'Delete account');
  await expect(shown(page, /is checked in at Sample Center/)).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await checkOut();
  await expect(button(page, 'Delete my account')).toBeEnabled();
});
