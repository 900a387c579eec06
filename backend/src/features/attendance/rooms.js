import { roomForm } from '#rules/careForms';
import { toMinutes } from '#rules/calendar';
import { STEP_TIMES, stepAtOrBefore } from '#rules/slots';
import { headcounts } from '#rules/spots';
import { inTransaction } from '../../platform/context.js';
import { found } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { localMoment } from '../../platform/zones.js';
import { announceSpots } from '../centers/spotEvents.js';
import { findPaidStays, findRooms, updateRoom } from './officeQueries.js';
import { findOwnCenter } from './queries.js';

/** The dates on which a room's paid bookings exceed its capacity at some time from now on. */
async function withOverflow({ db, clock }, room, timezone) {
  const now = clock.now();
  const local = localMoment(timezone, now);
  const staysByDate = new Map();
  for (const stay of await findPaidStays(db, room, now)) {
    if (!staysByDate.has(stay.date)) staysByDate.set(stay.date, []);
    staysByDate.get(stay.date).push(stay);
  }
  const days_over = [...staysByDate]
    .map(([date, stays]) => {
      const from = date === local.date ? stepAtOrBefore(toMinutes(local.time)) : STEP_TIMES[0];
      const busiest = Math.max(...headcounts(stays, from, STEP_TIMES.at(-1)));
      return { date, over_by: busiest - room.capacity };
    })
    .filter((day) => day.over_by > 0);
  return { ...room, days_over, over_by: Math.max(0, ...days_over.map((day) => day.over_by)) };
}

export async function listRooms(ctx, staff) {
  const [center, rooms] = await Promise.all([
    findOwnCenter(ctx.db, staff.center_id),
    findRooms(ctx.db, staff.center_id),
  ]);
  return Promise.all(rooms.map((room) => withOverflow(ctx, room, center.timezone)));
}

/** Cancels nothing, and leaves the prices of existing holds and bookings as they were frozen. */
export async function editRoom(ctx, staff, id, input) {
  const changes = readForm(roomForm, input);
  const { room, timezone } = await inTransaction(ctx, async (tx) => {
    const [center] = await tx.db.lock('centers', [staff.center_id]);
    const rooms = await findRooms(tx.db, center.id);
    const stored = found(
      rooms.find((each) => each.id === id),
      'room',
    );
    const staffEdits = [...new Set([...stored.staff_edits, ...Object.keys(changes)])];
    await updateRoom(tx.db, id, { ...changes, staff_edits: JSON.stringify(staffEdits) });
    announceSpots(tx, center.id);
    return { room: { ...stored, ...changes }, timezone: center.timezone };
  });
  return withOverflow(ctx, room, timezone);
}
