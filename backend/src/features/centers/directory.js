// Centers and rooms change rarely and are read constantly, so each process keeps those it has read.
// None is ever stale: the database gives a center a new `revision` whenever it or one of its rooms
// changes, and every request reads the revision afresh, together with the bookings.
import { LRUCache } from 'lru-cache';

// About 2 KB each.
const kept = new LRUCache({ max: 15_000 });

const CENTERS = `
  SELECT id, revision, licence_no, name, address, city, state, postcode, phone, lat, lng, verified,
    timezone, open_time, close_time, closed_weekdays, closed_dates, cancel_hours
  FROM centers WHERE id = ANY(:ids)`;

const ROOMS = `
  SELECT id, center_id, name, age_group, min_months, max_months, capacity, price_hour_cents,
    price_day_cents, currency
  FROM rooms WHERE center_id = ANY(:ids) ORDER BY min_months, max_months, price_hour_cents, name`;

async function load(db, ids) {
  // In this order, so that the rooms are never older than the revision they are kept under.
  const rows = await db.all(CENTERS, { ids });
  const rooms = await db.all(ROOMS, { ids });

  const centers = new Map(rows.map((row) => [row.id, { rooms: [], nearness: undefined, ...row }]));
  for (const room of rooms) centers.get(room.center_id).rooms.push({ stays: null, ...room });
  for (const center of centers.values()) kept.set(center.id, center);
  return centers;
}

/**
 * The center for each `{id, revision}`, with its rooms from youngest. They are shared between
 * requests: copy one before changing it.
 */
export async function lookUpCenters(db, references) {
  const centers = references.map(({ id }) => kept.get(id));
  const isCurrent = (reference, index) => centers[index]?.revision === reference.revision;
  if (references.every(isCurrent)) return centers;

  const outdated = references.filter((reference, index) => !isCurrent(reference, index));
  const loaded = await load(
    db,
    outdated.map(({ id }) => id),
  );
  return references.map(({ id }, index) => loaded.get(id) ?? centers[index]);
}
