import AxeBuilder from '@axe-core/playwright';
import { near } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  centerRow,
  enroll,
  field,
  fill,
  openTab,
  payByCard,
  shown,
  tap,
  timeCell,
} from './support/steps.js';

const LONG_CENTER =
  'Bartholomew and Wilhelmina Early Childhood Development Academy of the Eastern Heights';
const LONG_CHILD = 'Maximiliana-Alexandrina Wolfeschlegelstein';

/** Text that runs past the side of the screen, other than in a strip that scrolls or on the map. */
const overflowingText = () =>
  [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
    .filter((text) => text.checkVisibility() && text.getBoundingClientRect().right > innerWidth + 1)
    .filter((text) => {
      for (let box = text; box; box = box.parentElement)
        if (getComputedStyle(box).overflowX === 'auto') return false;
      return true;
    })
    .map((text) => text.textContent);

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`the core screens have no serious axe finding and no clipped text at ${viewport.width} wide`, async ({
    world,
    open,
  }) => {
    test.slow();
    const center = await world.addCenter({
      name: LONG_CENTER,
      rooms: [{ capacity: 1 }, { age_group: 'infant' }],
    });
    await (
      await world.addFamily(center)
    ).book(center, { date: '2027-03-09', start_time: '14:00', end_time: '16:00' });
    const parent = await world.addFamily([], { name: LONG_CHILD });

    async function inspect(page, screen, landmark) {
      await expect(landmark).toBeVisible();
      await page.evaluate(() =>
        Promise.allSettled(
          document
            .getAnimations()
            .filter((a) => a.effect.getTiming().iterations === 1)
            .map((a) => a.finished),
        ),
      );
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
    }

    const guest = await open(undefined, { viewport });
    await tap(guest, 'Create account');
    await inspect(guest, 'sign-up', shown(guest, /Enter your full name/));
    await tap(guest, /Sign in/);
    await inspect(guest, 'sign-in', shown(guest, 'Welcome back'));

    const page = await open(parent, { ...near(center), viewport });
    const back = () => page.getByRole('link', { name: 'Back' }).last().click();
    await inspect(page, 'home', button(page, /^Pin: /));
    await tap(page, 'Tomorrow');
    await inspect(page, 'who-and-when', button(page, 'Show centers'));
    await tap(page, 'Show centers');
    await tap(page, /^Search another place/);
    await fill(page, { 'Address, city or ZIP code': '20020' });
    await inspect(page, 'place-search', button(page, 'Washington, DC 20020'));
    await back();
    await centerRow(page, center).click();
    await inspect(page, 'center', shown(page, 'Rooms and prices'));
    await tap(page, 'Book');
    await inspect(page, 'book', timeCell(page, '2:00 PM'));
    await timeCell(page, '2:00 PM').click();
    await inspect(page, 'alternatives', shown(page, 'The next days'));
    await tap(page, 'Close');
    await tap(page, 'Continue to pay');
    await inspect(page, 'enrollment', button(page, 'Next'));
    await enroll(page);
    await inspect(page, 'pay', shown(page, 'Card number'));
    await payByCard(page);
    await inspect(page, 'confirmed', button(page, 'View booking'));
    world.clock.set('2027-03-09T13:00:00Z');
    await tap(page, 'View booking');
    await inspect(page, 'booking', page.getByRole('img', { name: 'Check-in QR code' }));
    await back();
    await openTab(page, 'Bookings');
    await inspect(page, 'bookings', button(page, 'Book again'));
    await openTab(page, 'Children');
    await inspect(page, 'children', button(page, /Maximiliana.*contact/));
    await tap(page, /Maximiliana.*contact/);
    await inspect(page, 'child', button(page, 'Save child'));
  });
}

test('with a keyboard’s height taken away, the focused field and the main action stay in view', async ({
  world,
  open,
}) => {
  const page = await open(await world.addParent());
  await tap(page, 'Add child');
  const phone = field(page, 'Emergency contact 1 phone');
  await phone.click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(phone).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save child')).toBeInViewport({ ratio: 1 });
});
