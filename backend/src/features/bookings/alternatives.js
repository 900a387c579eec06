import { addDays } from '#rules/calendar';
import { shiftedSlots } from '#rules/slots';
import { found } from '../../platform/errors.js';
import { circleAround, metresFrom } from '../../platform/geo.js';
import { agesOn, quoteAt, requireSlot } from '../centers/offers.js';
import { findCenterWithRooms, findNearestCenters } from '../centers/queries.js';
import { chosenChildren } from '../children/service.js';
import { bookedElsewhere } from './holds.js';
import { findLiveStays } from './queries.js';

const EACH_KIND = 3;
const DAYS_TRIED = 14;
const NEARBY_KM = 15;
const NEAREST_TRIED = { offset: 0, limit: 50 };

/** What the children could have instead: other times that day, the next days, and other centers. */
export async function findAlternatives(ctx, parentId, centerId, choice) {
  requireSlot(choice);
  const { db } = ctx;
  const now = ctx.clock.now();
  const children = await chosenChildren(ctx, parentId, choice.child_id);
  // The app releases the parent's own holds when they choose anew.
  const paidStays = (await findLiveStays(db, parentId, now)).filter(
    (s) => s.status !== 'pending_payment',
  );

  const centerOn = async (date) =>
    found(await findCenterWithRooms(db, centerId, { date, now }), 'center');

  const center = await centerOn(choice.date);
  const circle = circleAround(center, NEARBY_KM);

  function optionsAt(center, option) {
    const quoted = quoteAt(center, option, agesOn(children, option.date), now);
    if (quoted.refusal || bookedElsewhere(children, paidStays, quoted)) return [];
    const { slot, spots, price_cents, seats } = quoted;
    return [
      {
        center_id: center.id,
        center_name: center.name,
        distance_m: metresFrom(circle, center),
        ...slot,
        date: option.date,
        spots,
        price_cents,
        currency: seats[0].room.currency,
      },
    ];
  }

  const { day, slot } = quoteAt(center, choice, agesOn(children, choice.date), now);
  const sameDay = shiftedSlots(day, slot).flatMap((other) =>
    optionsAt(center, { date: day.date, ...other }),
  );

  const nextDays = [];
  const firstDate = choice.date < day.today ? day.today : addDays(choice.date, 1);
  for (let days = 0; days < DAYS_TRIED && nextDays.length < EACH_KIND; days++) {
    const date = addDays(firstDate, days);
    nextDays.push(...optionsAt(await centerOn(date), { ...choice, date }));
  }

  const around = await findNearestCenters(db, circle, NEAREST_TRIED, {
    date: choice.date,
    now,
  });
  const nearby = around
    .filter(({ id }) => id !== centerId)
    .flatMap((other) => optionsAt(other, choice));

  return {
    same_day: sameDay.slice(0, EACH_KIND),
    next_days: nextDays,
    nearby: nearby.slice(0, EACH_KIND),
  };
}
