import { findCentersInView, findCentersWithRooms } from './queries.js';
import { isListed, readSearch, toListing } from './search.js';

// How many price pins fit across and down a phone's map without touching.
const COLUMNS = 5;
const ROWS = 8;

/** Gathers each center into the first group whose seed is within a pin's size of it. */
function gather(centers, { south, north, west, east }) {
  const width = (east - west + (west > east ? 360 : 0)) / COLUMNS;
  const height = (north - south) / ROWS;
  const groups = [];
  for (const center of centers) {
    // Centers come from south to north, so a near group is a recent one.
    const near = groups.findLast(
      ([seed]) => center.lat - seed.lat <= height && Math.abs(center.lng - seed.lng) <= width,
    );
    if (near) near.push(center);
    else groups.push([center]);
  }
  return groups;
}

function toCluster(members) {
  const [seed] = members;
  const bounds = { south: seed.lat, north: members.at(-1).lat, west: seed.lng, east: seed.lng };
  for (const { lng } of members) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  // Drawn at its seed, because seeds keep their distance from each other and middles do not.
  return { id: seed.id, lat: seed.lat, lng: seed.lng, count: members.length, bounds };
}

/** Every match in view: a listing with `count: 1`, or a cluster with its `bounds`. */
export async function findPins(ctx, parentId, query) {
  const search = await readSearch(ctx, parentId, query);
  const inView = await findCentersInView(ctx.db, query, { withClosures: Boolean(search.openOn) });
  const groups = gather(
    inView.filter((center) => isListed(center, search)),
    query,
  );

  const loneIds = groups.filter((group) => group.length === 1).map(([center]) => center.id);
  const lone = await findCentersWithRooms(ctx.db, loneIds, search.wanted);
  return [
    ...lone.map((center) => ({ count: 1, ...toListing(center, search) })),
    ...groups.filter((group) => group.length > 1).map(toCluster),
  ];
}
