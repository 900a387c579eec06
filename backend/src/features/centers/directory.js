// Centers and rooms change rarely and are read constantly, so each process keeps those it has read.
// None is ever stale: the database gives a center a new `revision` whenever it or one of its rooms
// changes, and every request reads the revision afresh, together with the bookings.
import { LRUCache } from 'lru-cache';
import { compact } from '../../platform/heap.js';
import { toFixedJson } from './listingJson.js';

// About 2 KB each. The oldest goes first, since noting each use would slow every search.
const kept = new LRUCache({ max: 15_000 });

const CENTERS = `
  SELECT id, CAST(revision AS TEXT) AS revision, licence_no, name, address, city, state, postcode,
    phone, lat, lng, verified, timezone, open_time, close_time, closed_weekdays, closed_dates,
    cancel_hours
  FROM centers WHERE id = ANY(:ids)`;

const ROOMS = `
  SELECT id, center_id, name, age_group, min_months, max_months, capacity, price_hour_cents,
    price_day_cents, currency
  FROM rooms WHERE center_id = ANY(:ids) ORDER BY min_months, max_months, price_hour_cents, name`;

/** The null fields are for a request's copy to fill in, which is far quicker than adding them. */
async function load(db, ids) {
  // In this order, so that the rooms are never older than the revision they are kept under.
  const rows = await db.all(CENTERS, { ids });
  const rooms = await db.all(ROOMS, { ids });

  const roomsOf = new Map(ids.map((id) => [id, []]));
  for (const room of rooms) roomsOf.get(room.center_id).push({ ...room, segments: null });
  const centers = rows.map((row) =>
    compact({ ...row, rooms: roomsOf.get(row.id), fixed_json: toFixedJson(row), stays: null }),
  );
  for (const center of centers) kept.set(center.id, center);
  return new Map(centers.map((center) => [center.id, center]));
}

/**
 * The center for each `{id, revision}`, with its rooms from youngest. They are shared between
 * requests: copy one before changing it.
 */
export async function lookUpCenters(db, references) {
  const centers = references.map(({ id }) => kept.peek(id));
  const isCurrent = (reference, index) => centers[index]?.revision === reference.revision;
  if (references.every(isCurrent)) return centers;

  const outdated = references.filter((reference, index) => !isCurrent(reference, index));
  const loaded = await load(
    db,
    outdated.map(({ id }) => id),
  );
  return references.map(({ id }, index) => loaded.get(id) ?? centers[index]);
}
