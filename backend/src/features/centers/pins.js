import { groupBy, middleOf, readAtlas } from './atlas.js';
import { findCentersWithRooms } from './queries.js';
import { byPrice, isListed, readAges, readSearch, toListing } from './search.js';

// How many price pins fit across and down a phone's map without touching.
const COLUMNS = 5;
const ROWS = 8;
// About a centimetre, so that a view of one point still has a grid.
const LEAST_DEGREES = 1e-7;

// A cluster of up to this many shows the price of its cheapest center.
const PRICED_CLUSTER = 6;

const pinSize = ({ south, north, west, east }) => ({
  width: Math.max((east - west + (west > east ? 360 : 0)) / COLUMNS, LEAST_DEGREES),
  height: Math.max((north - south) / ROWS, LEAST_DEGREES),
});

/** A view that crosses the 180th meridian has `west` greater than `east`. */
const isInView = ({ lat, lng }, { south, north, west, east }) =>
  south <= lat &&
  lat <= north &&
  (west <= east ? west <= lng && lng <= east : west <= lng || lng <= east);

/** The centers in each cell of a grid, from south to north. */
function toCells(centers, { width, height }) {
  // A view touches at most ROWS + 1 rows, so no two of its cells share a number.
  const cellOf = ({ lat, lng }) => Math.floor(lng / width) * 2 * ROWS + Math.floor(lat / height);
  return groupBy(centers, cellOf)
    .map((members) => ({ members, ...middleOf(members) }))
    .sort((a, b) => a.lat - b.lat || a.lng - b.lng);
}

/** Gathers each cell into the latest group whose seed is within a pin's size of it. */
function gather(cells, { width, height }) {
  const groups = [];
  for (const cell of cells) {
    // Cells come from south to north, so a near group is a recent one.
    const near = groups.findLast(
      ([seed]) => cell.lat - seed.lat <= height && Math.abs(cell.lng - seed.lng) <= width,
    );
    if (near) near.push(cell);
    else groups.push([cell]);
  }
  return groups;
}

function boundsOf(centers) {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of centers) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

function toCluster(cells) {
  // Drawn at its seed, because seeds keep their distance from each other and middles do not.
  const [{ lat, lng }] = cells;
  const members = [].concat(...cells.map((cell) => cell.members));
  return { id: members[0].id, lat, lng, count: members.length, bounds: boundsOf(members), members };
}

function toPin(cluster, listings) {
  const members = cluster.count <= PRICED_CLUSTER ? cluster.members : [];
  const listed = members.flatMap(({ id }) => listings.get(id) ?? []);
  if (cluster.count === 1) return listed.map((listing) => ({ count: 1, ...listing }));
  const [{ offer, currency } = {}] = listed.sort(byPrice(true));
  return { offer, currency, ...cluster };
}

/** Every match in view: a listing with `count: 1`, or a cluster with its `bounds`. */
export async function findPins(ctx, parentId, query) {
  const search = readSearch(ctx, query);
  const [ages, atlas] = await Promise.all([readAges(ctx, parentId, query), readAtlas(ctx.db)]);
  const matches = atlas.filter((center) => isInView(center, query) && isListed(center, search));
  const size = pinSize(query);
  const clusters = gather(toCells(matches, size), size).map(toCluster);

  const few = search.priced ? PRICED_CLUSTER : 1;
  const ids = clusters
    .filter(({ count }) => count <= few)
    .flatMap(({ members }) => members.map(({ id }) => id));
  const centers = await findCentersWithRooms(ctx.db, ids, search.wanted);
  const listings = new Map(centers.map((center) => [center.id, toListing(center, ages, search)]));
  return clusters.flatMap((cluster) => toPin(cluster, listings));
}
