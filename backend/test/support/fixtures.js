// Invented centers and families, made through the real API wherever there is a route for it.
import { randomUUID } from 'node:crypto';
import { AGE_GROUPS } from '#rules/age';
import { TEST_TOKENS } from '#rules/testCards';
import { createInvite } from '../../src/features/accounts/invites.js';
import { toCenterRow } from '../../src/features/centers/records.js';
import { table } from '../../src/platform/database/index.js';
import { createClient } from './client.js';

export const PASSWORD = 'correct horse battery';
export const CONTACT = { name: 'Sample Contact', relation: 'Aunt', phone: '(202) 555-0100' };
export const TODDLER_BIRTH_DATE = '2025-01-15';
/** A Wednesday, two days after a test world begins. */
export const CARE_DATE = '2027-03-10';

export const ENROLLMENT = {
  pickup_persons: [{ name: 'Sample Collector', relation: 'Uncle', phone: '(202) 555-0101' }],
  consents: { emergency_treatment: true, photos: true, outings: false },
  signed_name: 'Sample Parent',
  status: 'submitted',
};

/** A verified center in New York's zone, open 07:00 to 18:00, by default with one toddler room. */
export async function addCenter({ db }, { rooms = [{}], ...fields } = {}) {
  const id = randomUUID();
  const center = {
    id,
    licence_no: `LIC-${id.slice(0, 8)}`,
    name: 'Sample Center',
    address: '1 Sample Street',
    city: 'Washington',
    state: 'DC',
    postcode: '20020',
    phone: '',
    lat: 38.86,
    lng: -76.98,
    verified: true,
    timezone: 'America/New_York',
    open_time: '07:00',
    close_time: '18:00',
    closed_weekdays: [],
    closed_dates: [],
    cancel_hours: 24,
    ...fields,
  };
  const roomRows = rooms.map(({ age_group = 'toddler', ...room }) => ({
    id: randomUUID(),
    center_id: id,
    name: AGE_GROUPS[age_group].label,
    age_group,
    min_months: AGE_GROUPS[age_group].min_months,
    max_months: AGE_GROUPS[age_group].max_months,
    capacity: 5,
    price_hour_cents: 1500,
    price_day_cents: 9000,
    currency: 'USD',
    ...room,
  }));
  await db.run(table('centers').insert(toCenterRow(center)));
  await db.run(table('rooms').insert(roomRows));
  return { ...center, rooms: roomRows };
}

async function signUp(url, fields) {
  const email = `${randomUUID()}@example.com`;
  const account = { email, password: PASSWORD, ...fields };
  const { token, profile } = await createClient(url).ok.post('/auth/sign-up', account);
  return { ...createClient(url, token), profile };
}

export const addStaff = async (ctx, url, center, fields) =>
  signUp(url, {
    full_name: 'Sample Staff',
    invite_code: await createInvite(ctx, center.id),
    ...fields,
  });

/** A signed-in parent's client, with the steps of booking. */
export async function addParent(url, fields) {
  const parent = await signUp(url, { full_name: 'Sample Parent', ...fields });
  return Object.assign(parent, {
    /** The first child added becomes `parent.child`, whom the other steps take by default. */
    async addChild(child) {
      const defaults = {
        name: 'Sample Child',
        birth_date: TODDLER_BIRTH_DATE,
        emergency_contacts: [CONTACT],
      };
      const added = await parent.ok.post('/children', { ...defaults, ...child });
      parent.child ??= added;
      return added;
    },

    enroll: (center, { child = parent.child, ...answers } = {}) =>
      parent.ok.put(`/children/${child.id}/enrollments/${center.id}`, {
        ...ENROLLMENT,
        ...answers,
      }),

    /** Gives the response. By default 09:00 to 12:00 on CARE_DATE. */
    hold(center, choice = {}, headers = undefined) {
      const hours = choice.full_day ? {} : { start_time: '09:00', end_time: '12:00' };
      const defaults = {
        center_id: center.id,
        child_id: parent.child.id,
        date: CARE_DATE,
        full_day: false,
      };
      return parent.post('/bookings', { ...defaults, ...hours, ...choice }, headers);
    },

    /** Gives the response. */
    pay: (booking, payment_token = TEST_TOKENS.approve, extra = {}) =>
      parent.post(`/bookings/${booking.id}/pay`, { payment_token, ...extra }),

    /** Holds and pays, and gives the confirmed booking. */
    async book(center, choice) {
      const held = await parent.hold(center, choice);
      const paid = held.status === 201 ? await parent.pay(held.body) : held;
      if (paid.body.status !== 'paid') throw new Error(`Not booked: ${JSON.stringify(paid.body)}`);
      return paid.body.booking;
    },
  });
}
