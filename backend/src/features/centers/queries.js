import { table } from '../../platform/database/index.js';
import { lookUpCenters } from './directory.js';

// A center `c` as its id, its revision and its live stays on :date, with a room's id and
// '09:0012:00' for each. One text for a whole page is far cheaper to carry than rows are.
const PACKED = `c.id || ' ' || CAST(c.revision AS TEXT) || ' ' || COALESCE((
  SELECT string_agg(b.room_id || b.start_time || b.end_time, '') FROM bookings b
  WHERE b.center_id = c.id AND b.date = :date AND b.lapses_at > :now), '')`;

function unpack(packed) {
  const idEnd = packed.indexOf(' ');
  const revisionEnd = packed.indexOf(' ', idEnd + 1);
  return {
    id: packed.slice(0, idEnd),
    revision: packed.slice(idEnd + 1, revisionEnd),
    stays: packed.slice(revisionEnd + 1),
  };
}

/** The live stays in one of a center's rooms, on the date for which the center was read. */
export function staysIn({ stays: packed }, { id }) {
  const stays = [];
  for (let at = packed.indexOf(id); at >= 0; at = packed.indexOf(id, at)) {
    at += id.length;
    stays.push({ start_time: packed.slice(at, at + 5), end_time: packed.slice(at + 5, at + 10) });
  }
  return stays;
}

/**
 * Runs a query for centers, and gives each with its `rooms` and what `staysIn` reads.
 * `wanted` is `{date, now}`. With no date there are no stays.
 */
async function readWithRooms(db, sql, params, { date = '', now }) {
  const { packed } = await db.get(sql, { date, now, ...params });
  const found = packed?.split(',').map(unpack) ?? [];
  const centers = await lookUpCenters(db, found);
  return centers.map((center, index) => ({ ...center, stays: found[index].stays }));
}

const NEARNESS = 'x * :x + y * :y + z * :z';

// The page is cut first, so that stays are read only for the centers on it. Both engines
// aggregate a limited subquery in its order, which saves sorting the texts again.
const NEAREST = `
  SELECT string_agg(${PACKED}, ',') AS packed FROM (
    SELECT id, revision, ${NEARNESS} AS nearness FROM centers
    WHERE verified AND lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east
      AND ${NEARNESS} >= :edge
    ORDER BY nearness DESC, id LIMIT :limit OFFSET :offset
  ) c`;

export const findNearestCenters = (db, circle, { limit, offset }, wanted) =>
  readWithRooms(db, NEAREST, { limit, offset, ...circle }, wanted);

const VERIFIED = `SELECT string_agg(${PACKED}, ',') AS packed FROM centers c WHERE c.verified`;
const BY_IDS = `${VERIFIED} AND c.id = ANY(:ids)`;
const BY_ID = `${VERIFIED} AND c.id = :id`;

export const findCentersWithRooms = (db, ids, wanted) => readWithRooms(db, BY_IDS, { ids }, wanted);

/** A verified center, with its rooms from youngest. */
export const findCenterWithRooms = async (db, id, wanted) =>
  (await readWithRooms(db, BY_ID, { id }, wanted))[0];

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
