// Ways to look behind the API, and to change what no parent can.
import assert from 'node:assert/strict';
import { table } from '../../src/platform/database/index.js';
import { queryOf } from './client.js';
import { CARE_DATE } from './fixtures.js';

export const hours = (start_time, end_time) => ({ start_time, end_time });

/** Changes a stored row, with none of the side effects that a route or a command would have. */
export const setRow = ({ ctx }, tableName, { id }, changes) =>
  ctx.db.run(table(tableName).where({ id }).update(changes));

export const rowsOf = ({ ctx }, tableName, matching = {}) =>
  ctx.db.all(table(tableName).where(matching));

/** Everything in the database, as one text. */
export async function dumpDatabase(world) {
  const { db } = world.ctx;
  const tables = await db.all(
    db.engine.name === 'sqlite'
      ? "SELECT name FROM sqlite_master WHERE type = 'table'"
      : "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  return JSON.stringify(await Promise.all(tables.map(({ name }) => rowsOf(world, name))));
}

/** What the gateway has on record for a booking, such as `['charge succeeded 4500']`. */
export async function moneyOf({ ctx }, booking) {
  return (await ctx.gateway.ledger())
    .filter((entry) => entry.booking_id === booking.id)
    .map(({ kind, status, amount_cents }) => `${kind} ${status} ${amount_cents}`)
    .sort();
}

export const CHARGED = ['charge succeeded 4500'];
export const REFUNDED = [...CHARGED, 'refund succeeded 4500'];

export const availability = (parent, center, date = CARE_DATE) =>
  parent.ok.get(
    `/centers/${center.id}/availability?${queryOf({ child_id: parent.child.id, date })}`,
  );

/** The spots in the first fitting room in the half hour from a time. */
export async function spotsAt(parent, center, time) {
  const { rooms } = await availability(parent, center);
  return rooms[0].segments.find((segment) => segment.start_time === time).spots;
}

/** Holds a spot that must be there, and gives the booking. */
export async function held(parent, ...rest) {
  const { status, body } = await parent.hold(...rest);
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}

export const reread = (parent, booking) => parent.ok.get(`/bookings/${booking.id}`);

export const cancel = (parent, booking) => parent.post(`/bookings/${booking.id}/cancel`);

/** Asserts that an object has these fields, whatever else it has. */
export function assertHas(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((k) => [k, actual[k]])), expected);
}

/** Asserts a 400 that names exactly these fields. */
export function assertInvalid({ status, body }, ...fields) {
  assert.deepEqual([status, Object.keys(body.error?.fields ?? {})], [400, fields]);
}
