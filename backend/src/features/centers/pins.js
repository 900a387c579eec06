import { findCellsInView, findCentersWithRooms } from './queries.js';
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

function toCluster(cells) {
  const [{ id, lat, lng }] = cells;
  const furthest = (pick, side) => pick(...cells.map((cell) => cell[side]));
  const bounds = {
    south: furthest(Math.min, 'south'),
    north: furthest(Math.max, 'north'),
    west: furthest(Math.min, 'west'),
    east: furthest(Math.max, 'east'),
  };
  const count = cells.reduce((sum, cell) => sum + cell.count, 0);
  // Drawn at its seed, because seeds keep their distance from each other and middles do not.
  return { id, lat, lng, count, bounds, ids: cells.flatMap((cell) => cell.ids) };
}

function toPin(cluster, listings) {
  const members = cluster.ids.flatMap((id) => listings.get(id) ?? []);
  if (cluster.count === 1) return members.map((listing) => ({ count: 1, ...listing }));
  const [{ offer, currency } = {}] = members.sort(byPrice(true));
  return { offer, currency, ...cluster };
}

/** Every match in view: a listing with `count: 1`, or a cluster with its `bounds`. */
export async function findPins(ctx, parentId, query) {
  const search = readSearch(ctx, query);
  const size = pinSize(query);
  const few = search.priced ? PRICED_CLUSTER : 1;
  const [ages, cells] = await Promise.all([
    readAges(ctx, parentId, query),
    findCellsInView(ctx.db, query, size, { byClosures: Boolean(search.openOn), few }),
  ]);
  const listed = cells.filter((cell) => isListed(cell, search));
  const clusters = gather(listed, size).map(toCluster);

  const ids = clusters.filter(({ count }) => count <= few).flatMap((cluster) => cluster.ids);
  const centers = await findCentersWithRooms(ctx.db, ids, search.wanted);
  const listings = new Map(centers.map((center) => [center.id, toListing(center, ages, search)]));
  return clusters.flatMap((cluster) => toPin(cluster, listings));
}
