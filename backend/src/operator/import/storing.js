import { toCenterRow } from '../../features/centers/records.js';
import { announceSpots } from '../../features/centers/spotEvents.js';
import { withCancellations } from '../cancellations.js';
import { centersByLicence, licenceKey } from '../licences.js';
import { findAwaitedBookings, findRoomsOf, upsertRows } from '../queries.js';
import { progress } from '../terminal.js';
import { mergeListing } from './merging.js';
import { refuseIfAny } from './problems.js';
import { findStranded } from './stranding.js';

// Well under both engines' limits on a statement's parameters.
const ROWS_PER_STATEMENT = 200;

async function lockAndMerge(db, listings, options) {
  const known = await centersByLicence(db);
  const ids = [...listings.keys()].flatMap((key) => known.get(key)?.id ?? []);
  const centers = await db.lock('centers', ids);
  const stored = new Map(centers.map((center) => [licenceKey(center.licence_no), center]));
  const roomsOf = new Map(ids.map((id) => [id, []]));
  for (const room of await findRoomsOf(db, ids)) roomsOf.get(room.center_id).push(room);

  return [...listings].map(([key, listing]) => {
    const center = stored.get(key);
    return mergeListing(listing, center, roomsOf.get(center?.id) ?? [], options);
  });
}

const isChanged = (merged) => merged.isChanged;

async function writeChanges(db, merges) {
  const tables = {
    centers: merges.filter(isChanged).map(({ center }) => toCenterRow(center)),
    rooms: merges
      .flatMap(({ rooms }) => rooms.filter(isChanged))
      .map(({ room }) => ({ ...room, staff_edits: JSON.stringify(room.staff_edits) })),
  };
  const advance = progress('Saving centers and rooms', tables.centers.length + tables.rooms.length);
  for (const [tableName, rows] of Object.entries(tables)) {
    for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
      advance(await upsertRows(db, tableName, rows.slice(at, at + ROWS_PER_STATEMENT)));
    }
  }
}

/** Stores all of the listings or none, and gives what `mergeListing` made of each. */
export const storeListings = (ctx, listings, options) =>
  withCancellations(ctx, options, async (tx, cancel) => {
    const merges = await lockAndMerge(tx.db, listings, options);
    const updated = merges.filter((m) => m.stored && (m.isChanged || m.rooms.some(isChanged)));
    const now = tx.clock.now();
    const ids = updated.map(({ center }) => center.id);
    const stranded = findStranded(await findAwaitedBookings(tx.db, ids, now), updated, now);
    refuseIfAny([...merges.flatMap(({ problems }) => problems), ...stranded.problems]);

    await cancel(stranded.holds, 'operator');
    await writeChanges(tx.db, merges);
    for (const { center } of updated) if (center.verified) announceSpots(tx, center.id);
    return merges;
  });
