// A booked child on the day of care, and photos to upload.
import sharp from 'sharp';
import { CARE_DATE } from './fixtures.js';
import { worldFor } from './world.js';

/** An instant on the center's clock in New York, which is on standard time until 2027-03-14. */
export const at = (time, date = CARE_DATE) => `${date}T${time}-05:00`;

export const plainPicture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Gives the response. `owner` is `{booking_id}`, `{child_id}` or `{center_id}`. */
export async function upload(client, owner, bytes) {
  const form = new FormData();
  for (const [name, value] of Object.entries(owner)) form.append(name, value);
  form.append('file', new Blob([bytes ?? (await plainPicture().jpeg().toBuffer())]), 'photo.jpg');
  return client.post('/media', form);
}

/** A world at 09:00 on the date of a paid booking from 09:00 to 12:00, with the center's staff. */
export async function careDay(test, { child, center: centerFields, ...options } = {}) {
  const world = await worldFor(test, options);
  const center = await world.addCenter(centerFields);
  const [parent, staff] = await Promise.all([
    world.addFamily(center, child),
    world.addStaff(center),
  ]);
  const booking = await parent.book(center);
  world.clock.set(at('09:00:00'));

  const { qr_token } = booking;
  const path = `/bookings/${booking.id}`;
  return {
    world,
    center,
    parent,
    staff,
    booking,
    path,
    scan: (token = qr_token) => staff.post('/staff/scan', { qr_token: token }),
    checkIn: (body = { qr_token }) => staff.post(`${path}/check-in`, body),
    checkOut: (body = { qr_token, collected_by: 'Sample Parent' }) =>
      staff.post(`${path}/check-out`, body),
    card: () => staff.ok.get(`/staff/bookings/${booking.id}`),
    today: async () => (await staff.ok.get('/staff/today')).items,
    otherStaff: async () => world.addStaff(await world.addCenter()),
  };
}

/** The same, with the child checked in. */
export async function childInCare(test, options) {
  const day = await careDay(test, options);
  await day.staff.ok.post(`${day.path}/check-in`, { qr_token: day.booking.qr_token });
  return day;
}
