import { MINUTE_MS } from '#rules/calendar';
import { namesAllergy } from '#rules/careForms';
import { isPresent, statusAt } from '#rules/statuses';
import { toInstant } from '../../platform/http/shapes.js';
import { localMoment } from '../../platform/zones.js';
import { showsSafetyCard } from './access.js';

/** A booking as the center's staff see it at an instant. */
export function presentStay(stay, now) {
  const status = statusAt(stay, now);
  const hasSafetyCard = showsSafetyCard(stay, now);
  const isEarly = status === 'confirmed' && now < stay.starts_at;
  return {
    // Named one by one, since adding to a spread copy of so wide a row is slow.
    id: stay.id,
    child_id: stay.child_id,
    child_name: stay.child_name,
    parent_id: stay.parent_id,
    parent_name: stay.parent_name,
    center_id: stay.center_id,
    room_id: stay.room_id,
    room_name: stay.room_name,
    date: stay.date,
    full_day: stay.full_day,
    start_time: stay.start_time,
    end_time: stay.end_time,
    enrollment_id: stay.enrollment_id,
    enrollment_status: stay.enrollment_status,
    status,
    start: toInstant(stay.starts_at),
    end: toInstant(stay.ends_at),
    checked_in_at: toInstant(stay.checked_in_at),
    checked_out_at: toInstant(stay.checked_out_at),
    present: isPresent(stay),
    missing_check_out: status === 'completed' && isPresent(stay),
    minutes_early: isEarly ? Math.ceil((stay.starts_at - now) / MINUTE_MS) : 0,
    has_safety_card: hasSafetyCard,
    has_allergies: hasSafetyCard ? namesAllergy(stay.allergies) : null,
    photo_consent: Boolean(stay.consents?.photos),
  };
}

/** A record's `created_at`, and what the center's clock showed then. */
export const withLocalTime = (record, timezone) => ({
  ...record,
  ...localMoment(timezone, record.created_at),
  created_at: toInstant(record.created_at),
});
