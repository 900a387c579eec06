import { announceSpots } from '../features/centers/spotEvents.js';
import { inTransaction } from '../platform/context.js';
import { localDate } from '../platform/zones.js';
import { withCancellations } from './cancellations.js';
import { readDates } from './dates.js';
import { requireCenter, requireCenters } from './licences.js';
import { findAwaitedBookings, findCenterSummaries, setVerified, updateCenter } from './queries.js';
import { counted, printList } from './terminal.js';

const idsOf = (centers) => centers.map(({ id }) => id);

export async function list({ db }, options) {
  printList(await findCenterSummaries(db), options, 'There are no centers yet.');
}

export async function verify(ctx, licenceNos, { all }) {
  if (Boolean(all) === licenceNos.length > 0) throw new Error('Give licence numbers, or --all.');
  const ids = idsOf(await (all ? findCenterSummaries(ctx.db) : requireCenters(ctx.db, licenceNos)));
  await inTransaction(ctx, async ({ db }) => {
    await db.lock('centers', ids);
    await setVerified(db, ids, true);
  });
  console.log(`Verified ${counted(ids.length, 'center')}.`);
}

export async function unverify(ctx, licenceNos, options) {
  const ids = idsOf(await requireCenters(ctx.db, licenceNos));
  await withCancellations(ctx, options, async (tx, cancel) => {
    await tx.db.lock('centers', ids);
    await cancel(await findAwaitedBookings(tx.db, ids, tx.clock.now()), 'center_unverified');
    await setVerified(tx.db, ids, false);
    for (const id of ids) announceSpots(tx, id);
  });
  console.log(`Hid ${counted(ids.length, 'center')}.`);
}

/** Stores the dates that have not passed, and gives them. */
async function storeClosedDates(tx, center, dates) {
  const today = localDate(center.timezone, tx.clock.now());
  const closed = [...new Set(dates)].filter((date) => date >= today).sort();
  await updateCenter(tx.db, center.id, { closed_dates: JSON.stringify(closed) });
  announceSpots(tx, center.id);
  return closed;
}

const printClosedDates = ({ name }, dates) =>
  console.log(`Closed dates of ${name}: ${dates.join(' ') || 'none'}`);

export async function close(ctx, licenceNo, dateTexts, options) {
  const dates = readDates(dateTexts);
  const known = await requireCenter(ctx.db, licenceNo);
  const closed = await withCancellations(ctx, options, async (tx, cancel) => {
    const [center] = await tx.db.lock('centers', [known.id]);
    const now = tx.clock.now();
    if (dates[0] < localDate(center.timezone, now)) {
      throw new Error(`${dates[0]} has already passed at ${center.name}.`);
    }
    const awaited = await findAwaitedBookings(tx.db, [center.id], now);
    await cancel(
      awaited.filter((booking) => dates.includes(booking.date)),
      'center_closed',
    );
    return storeClosedDates(tx, center, [...center.closed_dates, ...dates]);
  });
  printClosedDates(known, closed);
}

export async function reopen(ctx, licenceNo, dateTexts) {
  const dates = readDates(dateTexts);
  const known = await requireCenter(ctx.db, licenceNo);
  const closed = await inTransaction(ctx, async (tx) => {
    const [center] = await tx.db.lock('centers', [known.id]);
    const stillClosed = center.closed_dates.filter((date) => !dates.includes(date));
    if (stillClosed.length === center.closed_dates.length) {
      throw new Error(
        `${center.name} has no closed date among ${dateTexts.join(' ')}. Closed weekdays are changed by an import.`,
      );
    }
    return storeClosedDates(tx, center, stillClosed);
  });
  printClosedDates(known, closed);
}
