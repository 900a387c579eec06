import { Notice } from '../../../common/components/Notice';
import { counted, dayName } from '../../../common/utils/words';

const DAYS_NAMED = 3;

/** How far a room's paid bookings exceed its capacity, or nothing if they fit. */
export function OverCapacity({ room: { over_by, days_over } }) {
  if (over_by === 0) return null;
  const days = days_over
    .slice(0, DAYS_NAMED)
    .map((day) => `${day.over_by} over on ${dayName(day.date)}`);
  if (days_over.length > DAYS_NAMED)
    days.push(`and ${counted(days_over.length - DAYS_NAMED, 'more day')}`);
  return (
    <Notice tone="warning" title={`Over capacity by ${over_by}`}>
      {days.join('; ')}. Those bookings stand, and nobody else can book their hours.
    </Notice>
  );
}
