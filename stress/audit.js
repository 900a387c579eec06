// Holds the database, the gateway's record and the photos against what callers were told. It
// counts for itself, and shares no logic with the code that it checks.
import sharp from 'sharp';
import { createClient } from '../backend/test/support/client.js';
import { eventually } from '../backend/test/support/eventually.js';

const HALF_HOUR_MS = 30 * 60_000;
const UNSETTLED = `SELECT ref AS id FROM payments WHERE status = 'pending'
  UNION ALL SELECT payment_ref FROM bookings WHERE refund_due_at IS NOT NULL`;

function tally(entries) {
  const sums = new Map();
  for (const [key, amount = 1] of entries) sums.set(key, (sums.get(key) ?? 0) + amount);
  return sums;
}

/** How many bookings share each half hour, by the given column. */
const crowds = (bookings, column) =>
  tally(
    bookings.flatMap((booking) =>
      Array.from({ length: (booking.ends_at - booking.starts_at) / HALF_HOUR_MS }, (_, step) => [
        `${booking[column]} ${new Date(booking.starts_at + step * HALF_HOUR_MS).toISOString()}`,
      ]),
    ),
  );

function* spotFindings(bookings, rooms, now) {
  const live = bookings.filter(
    ({ status, hold_expires_at }) =>
      status === 'confirmed' || (status === 'pending_payment' && hold_expires_at > now),
  );
  const capacities = new Map(rooms.map(({ id, capacity }) => [id, capacity]));
  for (const [place, count] of crowds(live, 'room_id')) {
    if (count > capacities.get(place.split(' ')[0])) yield `Overbooked: room ${place}`;
  }
  for (const [place, count] of crowds(live, 'child_id')) {
    if (count > 1) yield `In two places: child ${place}`;
  }
}

function* promiseFindings(bookings, promises, now) {
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const id of promises.held) {
    const booking = byId.get(id);
    const mayHaveEnded = promises.askedToCancel.has(id) || booking?.hold_expires_at <= now;
    if (!booking || (booking.status === 'cancelled' && !mayHaveEnded)) yield `Hold lost: ${id}`;
  }
  for (const id of promises.paid) {
    const booking = byId.get(id);
    const stands = booking?.status === 'confirmed' || promises.askedToCancel.has(id);
    if (!booking?.paid_at || !stands) yield `Payment lost: booking ${id}`;
  }
  for (const id of promises.cancelled) {
    if (byId.get(id)?.status !== 'cancelled') yield `Cancellation lost: booking ${id}`;
  }
  for (const [key, count] of tally(bookings.map((booking) => [booking.idempotency_key]))) {
    const asked = promises.partySizes.get(key);
    if (asked && count !== asked) yield `Held ${count} spots for ${asked} children: key ${key}`;
  }
}

function* moneyFindings(bookings, ledger) {
  const moved = ledger.filter(({ status }) => status === 'succeeded');
  const charges = moved.filter(({ kind }) => kind === 'charge');
  for (const [id, count] of tally(charges.map((charge) => [charge.booking_id]))) {
    if (count > 1) yield `Charged ${count} times: booking ${id}`;
  }
  const surplus = tally([
    ...moved.map((entry) => [
      entry.booking_id,
      entry.amount_cents * (entry.kind === 'charge' ? 1 : -1),
    ]),
    ...bookings.filter(({ status }) => status === 'confirmed').map((b) => [b.id, -b.price_cents]),
  ]);
  for (const [id, cents] of surplus) {
    if (cents !== 0) yield `The gateway is out by ${cents} cents: booking ${id}`;
  }
}

/** What is wrong with a database in which every payment and refund should have settled. */
export async function auditDatabase({ db, gateway, clock }, promises) {
  const bookings = await db.all('SELECT * FROM bookings');
  const rooms = await db.all('SELECT * FROM rooms');
  const ledger = await gateway.ledger();
  const damage = db.engine.name === 'sqlite' ? await db.all('PRAGMA integrity_check') : [];
  const now = clock.now();
  const paid = bookings.filter(({ status }) => status === 'confirmed');
  const refunds = ledger.filter(({ kind }) => kind === 'refund');
  return {
    findings: [
      ...damage.map((row) => row.integrity_check).filter((verdict) => verdict !== 'ok'),
      ...(await db.all(UNSETTLED)).map(({ id }) => `Never settled: payment ${id}`),
      ...spotFindings(bookings, rooms, now),
      ...promiseFindings(bookings, promises, now),
      ...moneyFindings(bookings, ledger),
    ],
    totals: `audited: ${bookings.length} bookings, ${paid.length} paid, ${refunds.length} refunded`,
  };
}

async function widthOfPhoto(client, key) {
  const { url } = await client.ok.get(`/media/${key}/link`);
  const file = await fetch(url);
  const { info } = await sharp(await file.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return info.width;
}

/** Each child's photo opens whole, and is no older than the last one acknowledged. */
async function photoFindings({ families, servers, promises }) {
  const findings = [];
  for (const { token } of families) {
    const client = createClient(servers[0].url, token);
    for (const { id, photo_key } of (await client.ok.get('/children')).items) {
      const width = photo_key ? await widthOfPhoto(client, photo_key).catch(() => -1) : 0;
      if (width < (promises.photoWidths.get(id) ?? 0)) findings.push(`Photo lost: child ${id}`);
    }
  }
  return findings;
}

/** Waits for the servers' own jobs to settle what is open, and then checks everything. */
export const auditRig = (rig) =>
  rig.withContext(async (ctx) => {
    await eventually(async () => !(await ctx.db.get(UNSETTLED)), 'payments and refunds settle');
    const { findings, totals } = await auditDatabase(ctx, rig.promises);
    findings.push(...(await photoFindings(rig)));
    findings.push(...rig.loggedErrors().filter((line) => /deadlock|unhandled|crashed/.test(line)));
    if (!rig.servers.every((server) => server.isRunning())) findings.push('A server has died.');
    return { findings, totals };
  });
