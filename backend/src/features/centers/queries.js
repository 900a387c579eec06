import { roomTakesAge } from '#rules/age';
import { table } from '../../platform/database/index.js';
import { lookUpCenters } from './directory.js';

// A center's live stays on :date as one text, with a room's id and '09:0012:00' for each, which is
// far cheaper to carry than a row each.
const STAYS = `(
  SELECT string_agg(b.room_id || b.start_time || b.end_time, '') FROM bookings b
  WHERE b.center_id = c.id AND b.date = :date AND b.lapses_at > :now) AS stays`;

function staysIn({ id }, packed) {
  const stays = [];
  for (let at = packed.indexOf(id); at >= 0; at = packed.indexOf(id, at)) {
    at += id.length;
    stays.push({ start_time: packed.slice(at, at + 5), end_time: packed.slice(at + 5, at + 10) });
  }
  return stays;
}

/**
 * Runs a query for centers, and gives each with its `rooms` and their `stays`.
 * `wanted` is `{date, ages, now}`. With no ages every room is given; with no date, no stays.
 */
async function readWithRooms(db, sql, params, { date = '', ages = [], now }) {
  const rows = await db.all(sql, { date, now, ...params });
  const centers = await lookUpCenters(db, rows);
  const isWanted = (room) => ages.length === 0 || ages.some((age) => roomTakesAge(room, age));
  return rows.map(({ nearness, stays }, index) => ({
    ...centers[index],
    nearness,
    rooms: centers[index].rooms
      .filter(isWanted)
      .map((room) => ({ ...room, stays: staysIn(room, stays ?? '') })),
  }));
}

const NEARNESS = 'x * :x + y * :y + z * :z';

// The page is cut first, so that stays are read only for the centers on it.
const NEAREST = `
  SELECT c.id, c.revision, c.nearness, ${STAYS} FROM (
    SELECT id, revision, ${NEARNESS} AS nearness FROM centers
    WHERE verified AND lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east
      AND ${NEARNESS} >= :edge
    ORDER BY nearness DESC, id LIMIT :limit OFFSET :offset
  ) c ORDER BY c.nearness DESC, c.id`;

export const findNearestCenters = (db, circle, { limit, offset }, wanted) =>
  readWithRooms(db, NEAREST, { limit, offset, ...circle }, wanted);

const VERIFIED = `SELECT c.id, c.revision, ${STAYS} FROM centers c WHERE c.verified`;
const BY_IDS = `${VERIFIED} AND c.id = ANY(:ids) ORDER BY c.id`;
const BY_ID = `${VERIFIED} AND c.id = :id`;

export const findCentersWithRooms = (db, ids, wanted) => readWithRooms(db, BY_IDS, { ids }, wanted);

/** A verified center, with its rooms from youngest. */
export const findCenterWithRooms = async (db, id, wanted) =>
  (await readWithRooms(db, BY_ID, { id }, wanted))[0];

const inView = (columns) => `
  SELECT ${columns} FROM centers
  WHERE verified AND lat BETWEEN :south AND :north
    AND (lng BETWEEN :west AND :until OR lng BETWEEN :from AND :east)
  ORDER BY lat, lng, id`;

// A view can hold every center there is, and their places alone come straight from the index.
const PLACES_IN_VIEW = inView('id, lat, lng');
const CLOSURES_IN_VIEW = inView('id, lat, lng, closed_weekdays, closed_dates');

/** Bounds that cross the 180th meridian have `west` greater than `east`. */
export const findCentersInView = (db, { south, north, west, east }, { withClosures }) =>
  db.all(withClosures ? CLOSURES_IN_VIEW : PLACES_IN_VIEW, {
    south,
    north,
    west,
    east,
    until: west <= east ? east : 180,
    from: west <= east ? west : -180,
  });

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
