import { isClosedOn } from '#rules/slots';
import { circleAround, metresFrom } from '../../platform/geo.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { localDate } from '../../platform/zones.js';
import { chosenChildren } from '../children/service.js';
import { agesOn, namesSlot, quoteAt, requireSlot, roomsFor, toOffer } from './offers.js';
import { findNearestCenters } from './queries.js';

const EVERY_MATCH = { offset: 0, limit: 2 ** 31 - 1 };

/**
 * What a search asks for. With children and a slot it is `priced`, and every center answers with
 * an offer or a reason. Otherwise a date only leaves out the centers that are closed on it.
 */
export function readSearch({ clock }, query) {
  if (namesSlot(query)) requireSlot(query);
  const priced = Boolean(query.child_id) && namesSlot(query);
  return {
    choice: query,
    priced,
    wanted: { date: priced ? query.date : undefined, now: clock.now() },
    openOn: priced ? undefined : query.date,
  };
}

/** The chosen children's ages on the chosen date, or none. */
export async function readAges(ctx, parentId, { child_id, date }) {
  const children = await chosenChildren(ctx, parentId, child_id);
  return date ? agesOn(children, date) : [];
}

export const isListed = (center, { openOn }) => !openOn || !isClosedOn(center, openOn);

const lowerHourPrice = (lowest, { price_hour_cents }) =>
  Math.min(lowest ?? price_hour_cents, price_hour_cents);

/** Only a search in a `circle` gives a distance. */
export function toListing(center, ages, { choice, priced, wanted: { now } }, circle) {
  const { id, name, address, city, lat, lng, open_time, close_time, fixed_json } = center;
  const rooms = ages.length > 0 ? roomsFor(center, ages) : center.rooms;
  const quoted = priced ? quoteAt(center, choice, ages, now) : {};
  return {
    id,
    name,
    address,
    city,
    lat,
    lng,
    open_time,
    close_time,
    fixed_json,
    today: localDate(center.timezone, now),
    distance_m: circle && metresFrom(circle, center),
    currency: rooms[0]?.currency ?? null,
    from_hour_cents: rooms.reduce(lowerHourPrice, null),
    offer: toOffer(quoted),
    refusal: quoted.refusal ?? null,
  };
}

// Sorting is stable, so equal prices stay nearest first, and centers with no price come last.
export function byPrice(priced) {
  const price = (listing) =>
    (priced ? listing.offer?.price_cents : listing.from_hour_cents) ?? Number.MAX_SAFE_INTEGER;
  return (a, b) => price(a) - price(b);
}

export async function searchCenters(ctx, parentId, query) {
  const { limit, radius_km, sort } = query;
  const [offset] = readCursor(query.cursor, ['number']) ?? [0];
  const search = readSearch(ctx, query);

  // The database can cut the page only when nothing is left out or reordered afterwards.
  const pagesInSql = sort === 'distance' && !search.openOn;
  const window = pagesInSql ? { offset, limit: limit + 1 } : EVERY_MATCH;
  const circle = circleAround(query, radius_km);
  const [ages, centers] = await Promise.all([
    readAges(ctx, parentId, query),
    findNearestCenters(ctx.db, circle, window, search.wanted),
  ]);

  const listings = centers
    .filter((center) => isListed(center, search))
    .map((center) => toListing(center, ages, search, circle));
  if (sort === 'price') listings.sort(byPrice(search.priced));
  return toPage(pagesInSql ? listings : listings.slice(offset), limit, () => [offset + limit]);
}
