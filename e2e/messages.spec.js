import { expect, test } from './support/fixtures.js';
import { button, field, fill, openBooking, openTab, shown, tap } from './support/steps.js';

async function send(page, text) {
  await fill(page, { 'Your message': text });
  await tap(page, 'Send');
  await expect(field(page, 'Your message')).toHaveValue('');
}

async function familyWithThread(world, count = 1) {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  for (let number = 1; number <= count; number++) {
    await parent.ok.post('/messages', { center_id: center.id, body: `Question ${number}.` });
  }
  return { center, parent };
}

async function openThread(page, name) {
  await openTab(page, 'Messages');
  await tap(page, new RegExp(`^${name}.*Question`));
}

test('a parent and a center write to each other live, in two browsers', async ({ world, open }) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.book(center);
  const desk = await open(await world.addStaff(center));
  const phone = await open(parent);

  await openBooking(phone, center);
  await tap(phone, /^Message/);
  await send(phone, 'Is <b>lunch</b> included?');
  await expect(desk.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();

  await openTab(desk, 'Messages');
  await tap(desk, /Sample Parent.*lunch.*1 new/);
  await expect(shown(desk, 'Is <b>lunch</b> included?')).toBeVisible();
  await send(desk, 'Yes, at noon.');
  await expect(shown(phone, 'Yes, at noon.')).toBeVisible();
  await expect.poll(() => parent.ok.get('/messages/unread')).toEqual({ unread: 0 });

  await desk.getByLabel('Back').click();
  await expect(button(desk, /You: Yes, at noon\.$/)).toBeVisible();
  await expect(desk.getByRole('tab', { name: /unread/ })).toHaveCount(0);
});

test('a message that arrives on another screen shows a banner that opens it', async ({
  world,
  open,
}) => {
  const { center, parent } = await familyWithThread(world);
  const staff = await world.addStaff(center);
  const page = await open(parent);
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'New messages' })).toBeChecked();

  await staff.ok.post('/messages', { parent_id: parent.profile.id, body: 'Bring a hat.' });
  await tap(page, /New message.*From Sample Center/);
  await expect(shown(page, 'Bring a hat.')).toBeVisible();
});

test('a message whose answer is lost stays in the box, and is stored once', async ({
  world,
  open,
}) => {
  const { center, parent } = await familyWithThread(world);
  const page = await open(parent);
  await openThread(page, center.name);
  const loseAnswer = async (route) => route.fetch().then(() => route.abort());
  await page.route('**/messages', loseAnswer, { times: 1 });

  await fill(page, { 'Your message': 'Running late' });
  await tap(page, 'Send');
  await expect(shown(page, 'Not sent')).toBeVisible();
  await expect(field(page, 'Your message')).toHaveValue('Running late');
  await page.getByLabel('Back').click();
  await tap(page, 'Keep editing');

  await tap(page, 'Send');
  await expect(field(page, 'Your message')).toHaveValue('');
  const { items } = await parent.ok.get(`/messages?center_id=${center.id}`);
  expect(items.map(({ body }) => body)).toEqual(['Running late', 'Question 1.']);
});

test('a long thread opens at its end, and scrolls back to its start', async ({ world, open }) => {
  const { center, parent } = await familyWithThread(world, 60);
  const page = await open(parent);
  await openThread(page, center.name);
  await expect(shown(page, /^Question 60\./)).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Question 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
