import { near } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  centerRow,
  choose,
  fill,
  openBook,
  openTab,
  shown,
  tap,
  total,
} from './support/steps.js';

const pin = (page, center) => button(page, new RegExp(`^Pin: ${center.name},`));
const rows = (page) => page.getByRole('button').filter({ hasText: ' mi · ' });

async function addNeighbors(world) {
  const rooms = (price_hour_cents, capacity = 5) => [{ price_hour_cents, capacity }];
  return {
    dear: await world.addCenter({ name: 'Dear', rooms: rooms(2000) }),
    cheap: await world.addCenter({ name: 'Cheap', lng: -76.97, rooms: rooms(1000, 2) }),
    full: await world.addCenter({ name: 'Packed', lng: -76.992, rooms: rooms(500, 0) }),
  };
}

test('pins and rows show the child’s total for the hours chosen on Home, which carry into Book', async ({
  world,
  open,
}) => {
  const { dear, cheap, full } = await addNeighbors(world);
  const page = await open(await world.addFamily(), near(dear));
  await expect(rows(page)).toContainText([
    /Dear.*5 spots left.*\$60/,
    /Cheap.*2 spots left.*\$30/,
    /Packed.*Full/,
  ]);
  await expect(pin(page, cheap)).toContainText('$30');
  await expect(pin(page, full)).toContainText('Full');

  await tap(page, 'Nearest first');
  await expect
    .poll(
      async () =>
        (await centerRow(page, cheap).boundingBox()).y <
        (await centerRow(page, dear).boundingBox()).y,
    )
    .toBe(true);

  await tap(page, 'Tomorrow');
  await choose(page, /Mar 11/);
  await choose(page, 'Full day');
  await tap(page, 'Show centers');
  await expect(pin(page, cheap)).toContainText('$90');
  await openBook(page, dear);
  await expect(page.getByRole('radio', { name: /Mar 11/ })).toBeChecked();
  await expect(total(page)).toContainText('$90.00');
});

test('a pin selects its row, a second tap opens the center, and a row selects its pin', async ({
  world,
  open,
}) => {
  const { dear, cheap } = await addNeighbors(world);
  const page = await open(await world.addFamily(), near(dear));
  await pin(page, cheap).click();
  await expect(centerRow(page, cheap)).toHaveAttribute('aria-current', 'true');
  await expect(centerRow(page, cheap)).toBeInViewport();

  await tap(page, 'Raise or lower the list');
  await tap(page, 'Show Cheap on the map');
  await tap(page, 'Show Dear on the map');
  await pin(page, dear).click();
  await expect(shown(page, `Licensed · ${dear.licence_no}`)).toBeVisible();
});

test('crowded pins cluster, and part when the cluster is tapped', async ({ world, open }) => {
  const { dear } = await addNeighbors(world);
  const nextDoor = await world.addCenter({ name: 'Next Door', lat: 38.8603 });
  const page = await open(await world.addFamily(), near(dear));
  await tap(page, /^2 centers.*Zoom in/);
  await expect(pin(page, nextDoor)).toBeVisible();
  await expect(pin(page, dear)).toBeVisible();
});

test('a parent far from every center, or with location denied, reaches some in one tap', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily();
  for (const options of [near({ lat: 51.5, lng: -0.12 }), undefined]) {
    const page = await open(parent, options);
    await expect(
      shown(page, options ? 'No open centers near here' : 'Where do you need care?'),
    ).toBeVisible();
    await tap(page, /^Washington, DC/);
    await expect(centerRow(page, center)).toBeVisible();
  }
});

test('a dragged map is searched and saved as Work, and Work is then one tap away', async ({
  world,
  open,
}) => {
  const { dear, cheap } = await addNeighbors(world);
  const parent = await world.addFamily();
  const page = await open(parent, near(dear));
  const from = await pin(page, cheap).boundingBox();
  const map = await page.getByRole('region', { name: 'Map of centers' }).boundingBox();
  await page.mouse.move(from.x + from.width / 2, from.y + 70);
  await page.mouse.down();
  await page.mouse.move(map.width / 2, from.y + 70, { steps: 8 });
  // A pause, so that the map does not glide on.
  await page.waitForTimeout(300);
  await page.mouse.up();
  await tap(page, 'Search this area');
  await expect(centerRow(page, cheap)).toContainText(/0\.[0-2] mi/);

  await tap(page, 'Save this place');
  await choose(page, 'Work');
  await tap(page, 'Save');
  await tap(page, 'Search near me');
  await expect(centerRow(page, cheap)).toContainText('0.6 mi');
  await tap(page, 'Search near Work');
  await expect(centerRow(page, cheap)).toContainText(/0\.[0-2] mi/);
});

test('a search result is saved as Home, and with location denied the typed place is there after a restart', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const page = await open(await world.addFamily());
  await tap(page, /Search an address/);
  await fill(page, { 'Address, city or ZIP code': '20020' });
  await tap(page, 'Save Washington, DC 20020');
  await choose(page, 'Home');
  await tap(page, 'Save');
  await tap(page, 'Washington, DC 20020');
  await expect(button(page, 'Search near Home')).toBeVisible();
  await page.reload();
  await expect(centerRow(page, center)).toBeVisible();
});

test('when midnight passes at the centers, Home moves on to the new tomorrow', async ({
  world,
  open,
}) => {
  const center = await world.addCenter({ closed_dates: ['2027-03-10'] });
  const page = await open(await world.addFamily(), near(center));
  await expect(centerRow(page, center)).toContainText('$45');
  await openTab(page, 'Bookings');
  world.clock.set('2027-03-09T05:01:00Z');
  await openTab(page, 'Home');
  await expect(centerRow(page, center)).toContainText('Closed that day');
});

test('a center’s name stays text on the map', async ({ world, open }) => {
  const center = await world.addCenter({ name: '<img src=x>Tots' });
  const page = await open(await world.addFamily(), near(center));
  await expect(button(page, /^Pin: /)).toContainText('<img src=x>Tots');
});

test('a long list stays as it was behind a center’s page, out of the keyboard’s reach', async ({
  world,
  open,
}) => {
  const centers = [];
  for (let index = 0; index < 40; index++) {
    const lng = -76.98 + index * 0.004;
    centers.push(await world.addCenter({ name: `Center ${index} House`, lng }));
  }
  const page = await open(await world.addFamily(), near(centers[0]));
  await centerRow(page, centers[0]).click();
  await expect(page.getByText('Rooms and prices')).toBeVisible();

  expect(await page.getByText(' mi · ').count()).toBeLessThan(centers.length / 2);
  await expect(page.getByText(' mi · ').first()).toBeHidden();
  await page.getByLabel('Back').click();
  await expect(centerRow(page, centers[0])).toBeInViewport();
});
