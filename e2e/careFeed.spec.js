import { LINK_MS, PHOTO_REFUSALS } from '#rules/careForms';
import { LIMITS } from '#rules/limits';
import { upload } from '../backend/test/support/careDay.js';
import { near } from './support/browser.js';
import {
  bookedToday,
  checkedIn,
  choosePhoto,
  expectPhoto,
  openCard,
  openFeed,
  photoFile,
} from './support/careSteps.js';
import { expect, test } from './support/fixtures.js';
import { button, centerRow, choose, field, fill, openTab, shown, tap } from './support/steps.js';

const OF_MAYA = 'Photo of Maya Sample';

async function startPost(open, staff, type) {
  const desk = await open(staff);
  await tap(desk, 'Post update');
  await choose(desk, /Maya Sample/);
  await choose(desk, type);
  return desk;
}

test('check 9, care updates: a photo shows within 5 seconds, and its link ends after 15 minutes', async ({
  world,
  open,
}) => {
  const { center, parent, staff } = await checkedIn(world);
  const phone = await open(parent);
  await openFeed(phone, center);
  await expect(shown(phone, 'Dropped off by Sample Parent')).toBeVisible();

  const desk = await startPost(open, staff, 'Photo');
  await choosePhoto(desk, await photoFile(2400, 1800));
  await expectPhoto(desk, 'The photo to post', 1600);
  await tap(desk, 'Post');
  const photo = await expectPhoto(phone, OF_MAYA, 1600, { timeout: 5000 });

  const link = await photo.getAttribute('src');
  expect((await fetch(link)).status).toBe(200);
  world.clock.advance(LINK_MS);
  expect((await fetch(link)).status).toBe(403);
});

test('an expired link is renewed once, and a photo that still fails offers a retry', async ({
  world,
  open,
}) => {
  const { center, parent, staff, booking, path } = await checkedIn(world);
  const media_key = (await upload(staff, { booking_id: booking.id })).body.key;
  await staff.ok.post(`${path}/updates`, { type: 'photo', media_key });
  const phone = await open(parent, { serviceWorkers: 'block' });

  // The first two links each run out on their way to the photo.
  let loads = 0;
  await phone.route('**/media/*/file*', (route) => {
    if (++loads <= 2) world.clock.advance(LINK_MS);
    return route.continue();
  });
  await openFeed(phone, center);
  await expect(button(phone, /The photo did not load/)).toBeVisible();
  expect(loads).toBe(2);
  await tap(phone, /The photo did not load/);
  await expectPhoto(phone, OF_MAYA, 60);
});

test('the feed catches up on what was posted while the parent was offline', async ({
  world,
  open,
}) => {
  const { center, parent, staff, path } = await checkedIn(world);
  const phone = await open(parent);
  await openFeed(phone, center);
  await expect(shown(phone, 'Dropped off by')).toBeVisible();
  await phone.context().setOffline(true);
  await expect(shown(phone, 'Offline')).toBeVisible();
  await staff.ok.post(`${path}/updates`, { type: 'meal', text: 'Ate all the rice' });
  await phone.context().setOffline(false);
  await expect(shown(phone, 'Ate all the rice')).toBeVisible();
});

test('an update whose answer is lost stays in the form, and is posted once', async ({
  world,
  open,
}) => {
  const { staff, path } = await checkedIn(world);
  const desk = await startPost(open, staff, 'Note');
  await fill(desk, { 'Your note': 'Built a tall tower' });
  await desk.route('**/updates', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(desk, 'Post');
  await expect(shown(desk, 'Check your connection')).toBeVisible();
  await expect(field(desk, 'Your note')).toHaveValue('Built a tall tower');
  await tap(desk, 'Post');
  await expect(shown(desk, 'Note posted for Maya Sample.')).toBeVisible();
  expect((await staff.ok.get(`${path}/updates`)).items).toHaveLength(1);
});

test('a file that is no image, is HEIC or is over 15 MB gets a clear refusal', async ({
  world,
  open,
}) => {
  const desk = await startPost(open, (await checkedIn(world)).staff, 'Photo');
  const { buffer } = await photoFile();
  for (const [refusal, name, mimeType, bytes] of [
    ['not_an_image', 'menu.txt', 'text/plain', 'Rice'],
    ['heic', 'photo.heic', 'image/heic', '\0\0\0\x18ftypheic'],
    ['not_an_image', 'renamed.jpg', 'image/jpeg', 'Rice'],
    ['too_large', 'photo.jpg', 'image/jpeg', Buffer.concat([buffer], LIMITS.uploadBytes + 1)],
  ]) {
    await choosePhoto(desk, { name, mimeType, buffer: Buffer.from(bytes) });
    await expect(shown(desk, PHOTO_REFUSALS[refusal])).toBeVisible();
  }
});

test('without consent, staff are told so and cannot post a photo', async ({ world, open }) => {
  const { center, parent, staff } = await checkedIn(world);
  await parent.enroll(center, {
    consents: { emergency_treatment: true, photos: false, outings: true },
  });
  const desk = await startPost(open, staff, 'Photo');
  await expect(shown(desk, 'The parent has not agreed to photos of Maya Sample.')).toBeVisible();
  await expect(button(desk, 'Post')).toBeDisabled();
});

test('the photo that a parent gives a child shows on the safety card', async ({ world, open }) => {
  const { parent, staff } = await bookedToday(world);
  const phone = await open(parent);
  await openTab(phone, 'Children');
  await openCard(phone);
  await choosePhoto(phone, await photoFile());
  await expectPhoto(phone, OF_MAYA, 800);
  await tap(phone, 'Save child');
  await expect(button(phone, 'Save child')).toBeHidden();

  const desk = await open(staff);
  await openCard(desk);
  await expectPhoto(desk, OF_MAYA, 800);
});

test('a new child whose photo fails to send is not added twice', async ({ world, open }) => {
  const { parent } = await bookedToday(world);
  const phone = await open(parent);
  await openTab(phone, 'Children');
  await tap(phone, /^Add (a )?child/);
  await fill(phone, { 'Child’s name': 'Leo Sample', 'Birth date': '01152025' });
  await choosePhoto(phone, await photoFile());
  await expectPhoto(phone, 'Photo of Leo Sample', 800);
  await phone.route('**/media', (route) => route.abort(), { times: 1 });
  await tap(phone, 'Save child');
  await expect(shown(phone, 'Everything but the photo is saved.')).toBeVisible();
  await tap(phone, 'Save child');
  await expect(button(phone, 'Save child')).toBeHidden();
  const { items } = await parent.ok.get('/children');
  expect(items).toMatchObject([
    { name: 'Maya Sample' },
    { name: 'Leo Sample', photo_key: expect.any(String) },
  ]);
});

test('a photo that staff add shows on the center’s page, until they remove it', async ({
  world,
  open,
}) => {
  const { center, parent, staff } = await bookedToday(world);
  const desk = await open(staff);
  await openTab(desk, 'Rooms');
  await tap(desk, /^Center photos/);
  await choosePhoto(desk, await photoFile());
  await expectPhoto(desk, 'Center photo 1', 800);

  const phone = await open(parent, near(center));
  await centerRow(phone, center).click();
  await expectPhoto(phone, 'Photo 1 of 1 of the center', 800);

  await tap(desk, 'Remove photo 1');
  await tap(desk, 'Remove photo');
  await expect(shown(desk, 'No photos yet')).toBeVisible();
});
