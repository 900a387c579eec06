import { isPresent, NO_SHOW_MS, statusAt } from '#rules/statuses';
import { HOUR_MS } from '#rules/calendar';
import { refused, UserError } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { localDate } from '../../platform/zones.js';
import { findChildren } from '../children/queries.js';
import { getStay, isForToday, showsSafetyCard } from './access.js';
import { presentStay, withLocalTime } from './present.js';
import {
  findHandovers,
  findOwnCenter,
  findRoomCounts,
  findStayByToken,
  findToday,
} from './queries.js';

export async function listToday({ db, clock }, staff, { limit, cursor }) {
  const [offset] = readCursor(cursor, ['number']) ?? [0];
  const center = await findOwnCenter(db, staff.center_id);
  const now = clock.now();
  const date = localDate(center.timezone, now);
  const [rooms, stays] = await Promise.all([
    findRoomCounts(db, center.id),
    findToday(db, center.id, date, { offset, limit: limit + 1 }),
  ]);
  const page = toPage(
    stays,
    limit,
    () => [offset + limit],
    (stay) => presentStay(stay, now),
  );
  return { date, center, rooms, ...page };
}

export const listHandovers = async ({ db }, stay) =>
  (await findHandovers(db, stay.id)).map((handover) => withLocalTime(handover, stay.timezone));

async function toSafetyCard(ctx, stay, now) {
  const isShown = showsSafetyCard(stay, now);
  const [[child = null], handovers] = await Promise.all([
    isShown ? findChildren(ctx.db, { id: stay.child_id }) : [],
    listHandovers(ctx, stay),
  ]);
  return {
    booking: presentStay(stay, now),
    child,
    parent_name: stay.parent_name,
    pickup_persons: (isShown && stay.pickup_persons) || [],
    handovers,
  };
}

export const showSafetyCard = async (ctx, staff, id) =>
  toSafetyCard(ctx, await getStay(ctx, staff, id), ctx.clock.now());

const inWords = (date) =>
  new Date(date).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });

/** Refuses a booking whose child is not here, unless the child can arrive on it now. */
export function requireExpected(stay, now) {
  const status = statusAt(stay, now);
  if (status === 'cancelled') throw refused('booking_cancelled', 'This booking was cancelled.');
  if (!isForToday(stay, now)) {
    throw refused('wrong_date', `This booking is for ${inWords(stay.date)}, not for today.`);
  }
  if (status === 'no_show') {
    const late = `${NO_SHOW_MS / HOUR_MS} hours`;
    throw refused('no_show', `This booking is a no-show: it began over ${late} ago.`);
  }
  if (status === 'completed') {
    throw refused('already_checked_out', 'This child has already been checked out.');
  }
}

// A booking gets its code when it is paid, so an unpaid one has none.
const UNKNOWN_CODE =
  'No paid booking has this code. Ask the parent to open the booking, and to pay if it is unpaid.';

/** Only reads. The center is checked first, so that another center's code reveals nothing. */
export async function scan(ctx, staff, qrToken) {
  const stay = await findStayByToken(ctx.db, qrToken);
  if (!stay) throw new UserError(404, 'not_found', UNKNOWN_CODE);
  if (stay.center_id !== staff.center_id) throw refused('wrong_center', 'Not for this center.');
  const now = ctx.clock.now();
  if (!isPresent(stay)) requireExpected(stay, now);
  return toSafetyCard(ctx, stay, now);
}
