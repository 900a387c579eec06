// A map's view and a typed place can take in every center, so each process keeps a short entry for
// all of them. They are never stale: every request reads a revision that the database changes with
// any of these columns. A column added here must be added to its trigger.
import { compact } from '../../platform/heap.js';

const REVISION = 'SELECT SUM(part) AS revision FROM atlas_revision';

// About 500 bytes each.
const ENTRIES = `
  SELECT id, name, address, city, state, postcode, search_text, lat, lng, closed_weekdays,
    closed_dates
  FROM centers WHERE verified ORDER BY id`;

let kept = null;

/** Every verified center. The list is shared between requests: copy it before changing it. */
export async function readAtlas(db) {
  // First, so that the entries are never older than the revision they are kept under.
  const { revision } = await db.get(REVISION);
  if (kept?.revision !== revision) {
    kept = { revision, entries: db.all(ENTRIES).then(compact) };
    kept.entries.catch(() => (kept = null));
  }
  return kept.entries;
}

/** The centers under each key, in the order in which the keys first come. */
export function groupBy(centers, keyOf) {
  const groups = new Map();
  for (const center of centers) {
    const key = keyOf(center);
    const group = groups.get(key);
    if (group) group.push(center);
    else groups.set(key, [center]);
  }
  return [...groups.values()];
}

export const middleOf = (centers) => ({
  lat: centers.reduce((sum, { lat }) => sum + lat, 0) / centers.length,
  lng: centers.reduce((sum, { lng }) => sum + lng, 0) / centers.length,
});
