import { table } from '../../platform/database/index.js';

// A room's live stays on :date as one text, '09:0012:0010:3014:00', which is far cheaper to
// carry than a row each.
const STAYS = `(
  SELECT string_agg(b.start_time || b.end_time, '') FROM bookings b
  WHERE b.room_id = r.id AND b.date = :date AND b.lapses_at > :now)`;

const STAY_LENGTH = 10;

function unpackStays(packed) {
  const stays = [];
  for (let at = 0; at < (packed?.length ?? 0); at += STAY_LENGTH) {
    stays.push({ start_time: packed.slice(at, at + 5), end_time: packed.slice(at + 5, at + 10) });
  }
  return stays;
}

const LISTED = `c.id, c.name, c.address, c.city, c.lat, c.lng, c.timezone, c.open_time, c.close_time,
  c.closed_weekdays, c.closed_dates`;

/** SQL that joins some centers, as `c`, to their rooms that take ages from :youngest to :oldest. */
const withRooms = (centers, order) => `
  SELECT c.*, r.id AS room_id, r.name AS room_name, r.age_group, r.min_months, r.max_months,
    r.capacity, r.price_hour_cents, r.price_day_cents, r.currency, ${STAYS} AS stays
  FROM (${centers}) c
  LEFT JOIN rooms r ON r.center_id = c.id AND r.min_months <= :oldest AND r.max_months > :youngest
  ORDER BY ${order}`;

/** Folds the joined rows into centers, each with its `rooms` and their `stays`. */
function foldRooms(rows) {
  const centers = [];
  for (const row of rows) {
    if (centers.at(-1)?.id !== row.id) centers.push(Object.assign(row, { rooms: [] }));
    if (row.room_id === null) continue;
    centers.at(-1).rooms.push({
      id: row.room_id,
      center_id: row.id,
      name: row.room_name,
      age_group: row.age_group,
      min_months: row.min_months,
      max_months: row.max_months,
      capacity: row.capacity,
      price_hour_cents: row.price_hour_cents,
      price_day_cents: row.price_day_cents,
      currency: row.currency,
      stays: unpackStays(row.stays),
    });
  }
  return centers;
}

const ANY_AGE = [0, 9999];

/** `wanted` is `{date, ages, now}`. With no ages every room is read; with no date, no stays. */
async function readWithRooms(db, sql, params, { date = '', ages = [], now }) {
  const span = ages.length > 0 ? ages : ANY_AGE;
  const band = { youngest: Math.min(...span), oldest: Math.max(...span) };
  return foldRooms(await db.all(sql, { ...params, ...band, date, now }));
}

const NEARNESS = 'c.x * :x + c.y * :y + c.z * :z';

const NEAREST = withRooms(
  `SELECT ${LISTED}, ${NEARNESS} AS nearness FROM centers c
   WHERE c.verified AND c.lat BETWEEN :south AND :north AND c.lng BETWEEN :west AND :east
     AND ${NEARNESS} >= :edge
   ORDER BY nearness DESC, c.id LIMIT :limit OFFSET :offset`,
  'c.nearness DESC, c.id',
);

export const findNearestCenters = (db, circle, window, wanted) =>
  readWithRooms(db, NEAREST, { ...circle, ...window }, wanted);

const BY_IDS = withRooms(
  `SELECT ${LISTED} FROM centers c WHERE c.verified AND c.id = ANY(:ids)`,
  'c.id',
);

export const findCentersWithRooms = (db, ids, wanted) => readWithRooms(db, BY_IDS, { ids }, wanted);

const BY_ID = withRooms(
  `SELECT ${LISTED}, c.state, c.postcode, c.phone, c.licence_no, c.verified, c.cancel_hours
   FROM centers c WHERE c.verified AND c.id = :id`,
  'r.min_months, r.max_months, r.price_hour_cents, r.name',
);

/** A verified center, with its rooms from youngest. */
export const findCenterWithRooms = async (db, id, wanted) =>
  (await readWithRooms(db, BY_ID, { id }, wanted))[0];

/** Bounds that cross the 180th meridian have `west` greater than `east`. */
export const findCentersInView = (db, { south, north, west, east }) =>
  db.all(
    `SELECT id, lat, lng, closed_weekdays, closed_dates FROM centers
     WHERE verified AND lat BETWEEN :south AND :north
       AND (lng BETWEEN :west AND :until OR lng BETWEEN :from AND :east)
     ORDER BY lat, lng, id`,
    {
      south,
      north,
      west,
      east,
      until: west <= east ? east : 180,
      from: west <= east ? west : -180,
    },
  );

export const findVerifiedCenter = (db, id) =>
  db.get(table('centers').where({ id, verified: true }));

export const findCentersUsedBy = (db, parent_id, limit) =>
  db.all(
    `SELECT c.id, c.name, c.address, c.city, c.lat, c.lng FROM centers c
     JOIN (SELECT center_id, MAX(confirmed_at) AS used_at FROM bookings
           WHERE parent_id = :parent_id AND confirmed_at IS NOT NULL GROUP BY center_id) used
       ON used.center_id = c.id
     WHERE c.verified ORDER BY used.used_at DESC LIMIT :limit`,
    { parent_id, limit },
  );
