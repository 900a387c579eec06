import { isClosedOn } from '#rules/slots';
import { circleAround, metresAt } from '../../platform/geo.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { localDate } from '../../platform/zones.js';
import { chosenChildren } from '../children/service.js';
import { agesOn, namesSlot, quoteAt, requireSlot, toOffer } from './offers.js';
import { findNearestCenters } from './queries.js';

const EVERY_MATCH = { offset: 0, limit: 2 ** 31 - 1 };

/**
 * What a search asks for. With children and a slot it is `priced`, and every center answers with
 * an offer or a reason. Otherwise a date only leaves out the centers that are closed on it.
 */
export async function readSearch(ctx, parentId, query) {
  if (namesSlot(query)) requireSlot(query);
  const children = await chosenChildren(ctx, parentId, query.child_id);
  const ages = query.date ? agesOn(children, query.date) : [];
  const priced = ages.length > 0 && namesSlot(query);
  const now = ctx.clock.now();
  return {
    choice: query,
    priced,
    wanted: { date: priced ? query.date : undefined, ages, now },
    openOn: priced ? undefined : query.date,
  };
}

export const isListed = (center, { openOn }) => !openOn || !isClosedOn(center, openOn);

export function toListing(center, { choice, priced, wanted: { ages, now } }) {
  const { id, name, address, city, lat, lng, open_time, close_time, rooms } = center;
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
    today: localDate(center.timezone, now),
    distance_m: center.nearness === undefined ? undefined : metresAt(center.nearness),
    currency: rooms[0]?.currency ?? null,
    from_hour_cents: rooms.length > 0 ? Math.min(...rooms.map((r) => r.price_hour_cents)) : null,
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
  const search = await readSearch(ctx, parentId, query);

  // The database can cut the page only when nothing is left out or reordered afterwards.
  const pagesInSql = sort === 'distance' && !search.openOn;
  const window = pagesInSql ? { offset, limit: limit + 1 } : EVERY_MATCH;
  const centers = await findNearestCenters(
    ctx.db,
    circleAround(query, radius_km),
    window,
    search.wanted,
  );

  const listings = centers.filter((c) => isListed(c, search)).map((c) => toListing(c, search));
  if (sort === 'price') listings.sort(byPrice(search.priced));
  return toPage(pagesInSql ? listings : listings.slice(offset), limit, () => [offset + limit]);
}
