import { addDays } from '#rules/calendar';

/** A choice's hours as the API takes them. */
export const hoursOf = ({ full_day, start_time, end_time, drop_off }) =>
  full_day ? { full_day, start_time: drop_off ?? undefined } : { full_day, start_time, end_time };

/** The part of a choice that gives the same hours as a slot or a booking. */
export const sameHoursAs = ({ full_day, start_time, end_time }) => ({
  full_day,
  start_time,
  end_time,
  drop_off: full_day ? start_time : null,
});

/** The chosen date, or tomorrow if there is none or it has passed. */
export const dateOf = ({ date }, today) => (date && date >= today ? date : addDays(today, 1));

/** The chosen children that still exist, or else the first child. */
export function childrenOf({ child_ids }, children) {
  const chosen = children.filter(({ id }) => child_ids.includes(id));
  return chosen.length > 0 ? chosen : children.slice(0, 1);
}

export const idsOf = (records) => records.map(({ id }) => id);
