import { near } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { centerRow, field, fill, openTab, shown, tap } from './support/steps.js';

test('a slow server shows a spinner, times out after 15 seconds, and can be retried', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const page = await open(await world.addFamily(), near(center));
  await page.route(`**/centers/${center.id}`, () => {}, { times: 1 });
  await centerRow(page, center).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(shown(page, 'The server took too long to answer. Try again.')).toBeVisible({
    timeout: 30_000,
  });
  await tap(page, 'Try again');
  await expect(shown(page, 'Rooms and prices')).toBeVisible();
});

test('a session that has ended returns to Sign in, and clears the offline cache', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const { qr_token } = await parent.book(center);
  const page = await open(parent);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(qr_token);

  await parent.ok.post('/auth/sign-out');
  await expect(shown(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await expect.poll(stored).toBe('{}');

  await fill(page, { 'E-mail': parent.profile.email.toUpperCase(), Password: 'not the password' });
  await tap(page, 'Sign in');
  await expect(shown(page, 'The e-mail address or password is wrong.')).toBeVisible();
  await fill(page, { Password: 'correct horse battery' });
  await tap(page, 'Sign in');
  await openTab(page, 'Bookings');
  await expect(shown(page, 'Confirmed')).toBeVisible();
});

test('the server’s reason for a refusal is shown', async ({ world, open }) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.book(center);
  const page = await open(parent);
  await openTab(page, 'Children');
  await tap(page, /Sample Child/);
  await fill(page, { 'Birth date': '01/15/2022' });
  await tap(page, 'Save child');
  await expect(field(page, 'Birth date')).toHaveAccessibleDescription(
    /does not fit the room booked/,
  );
  await tap(page, 'Delete child');
  await tap(page, 'Delete for good');
  await expect(shown(page, /has a booking that is not over/)).toBeVisible();
});

test('a child is edited, and then deleted', async ({ world, open }) => {
  const parent = await world.addFamily();
  const page = await open(parent);
  await openTab(page, 'Children');
  await tap(page, /Sample Child/);
  await fill(page, { 'Child’s name': 'Renamed Child', Allergies: 'Eggs' });
  await tap(page, 'Save child');
  await tap(page, /Renamed Child/);
  await expect(field(page, 'Allergies')).toHaveValue('Eggs');
  await tap(page, 'Delete child');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'No children yet')).toBeVisible();
});

test('a damaged offline cache is dropped, and the app opens', async ({ world, open }) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.book(center);
  const page = await open(parent);
  await page.addInitScript((profile) => {
    localStorage.setItem(
      'dropcare.cache',
      JSON.stringify({ profile, keptBookings: { upcoming: [{ id: 1 }] }, search: 'x' }),
    );
  }, parent.profile);
  await page.reload();
  await openTab(page, 'Bookings');
  await expect(shown(page, 'Confirmed')).toBeVisible();
});
