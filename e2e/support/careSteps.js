// The day of care, as the browser tests set it up and see it.
import sharp from 'sharp';
import { expect } from './fixtures.js';
import { button, openBooking, tap } from './steps.js';

/** The date on which a test world begins, at 08:00. */
export const TODAY = '2027-03-08';

export const MAYA = { name: 'Maya Sample', allergies: 'Peanuts', medications: 'Epinephrine pen' };

/** A paid booking for Maya from 09:00 to 12:00 today, and the center's staff. */
export async function bookedToday(world) {
  const center = await world.addCenter();
  const [parent, staff] = [await world.addFamily(center, MAYA), await world.addStaff(center)];
  const booking = await parent.book(center, { date: TODAY });
  return { center, parent, staff, booking, path: `/bookings/${booking.id}` };
}

export async function checkedIn(world) {
  const day = await bookedToday(world);
  await day.staff.ok.post(`${day.path}/check-in`, { qr_token: day.booking.qr_token });
  return day;
}

export async function openFeed(page, center) {
  await openBooking(page, center);
  await tap(page, /^Care feed/);
}

export const openCard = (page) => button(page, new RegExp(MAYA.name)).click();

export async function photoFile(width = 800, height = 600) {
  const picture = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

export async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose photo');
  await (await chooser).setFiles(file);
}

/** Waits until the browser has drawn a photo that is this many pixels wide, and gives it. */
export async function expectPhoto(page, name, width, options) {
  const photo = page.getByRole('img', { name });
  await expect(photo).toHaveJSProperty('naturalWidth', width, options);
  return photo;
}
