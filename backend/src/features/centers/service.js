import { found } from '../../platform/errors.js';
import { localDate } from '../../platform/zones.js';
import { chosenChildren } from '../children/service.js';
import { centerDay } from './day.js';
import { agesOn, roomsWithSpots } from './offers.js';
import { findCenterWithRooms, findVerifiedCenter } from './queries.js';

/** An unverified center answers 404, like one that does not exist. */
export const getVisibleCenter = async ({ db }, id) =>
  found(await findVerifiedCenter(db, id), 'center');

export async function getCenter({ db, clock }, id) {
  const now = clock.now();
  const center = found(await findCenterWithRooms(db, id, { now }), 'center');
  const today = localDate(center.timezone, now);
  return { ...center, today, closed_dates: center.closed_dates.filter((date) => date >= today) };
}

/** The day, and the rooms that fit any of the children with their spots by the half hour. */
export async function getAvailability(ctx, parentId, centerId, { child_id, date }) {
  const now = ctx.clock.now();
  const [children, read] = await Promise.all([
    chosenChildren(ctx, parentId, child_id),
    findCenterWithRooms(ctx.db, centerId, { date, now }),
  ]);
  const center = found(read, 'center');
  const day = centerDay(center, date, now);
  const until = day.refusal ? day.open_time : day.close_time;
  return { day, rooms: roomsWithSpots(center, agesOn(children, date), day.open_time, until) };
}
