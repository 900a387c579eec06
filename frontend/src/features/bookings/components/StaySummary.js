import { InfoRow } from '../../../common/components/InfoRow';
import { clockTime, dayName, listed, timeRange } from '../../../common/utils/words';

export const deadlineOf = ({ cancel_until_local: { date, time } }) =>
  `${dayName(date)}, ${clockTime(time)}`;

export const hoursText = ({ full_day, start_time, end_time }) =>
  `${timeRange(start_time, end_time)}${full_day ? ' · full day' : ''}`;

/** Who, when and where, for one booking or for the siblings of one checkout. */
export function StaySummary({ bookings }) {
  const [{ center, date }] = bookings;
  const names = listed(bookings.map(({ child_name }) => child_name).filter(Boolean));
  return (
    <>
      <InfoRow
        icon="calendar-outline"
        title={dayName(date, 'EEEE, MMMM d')}
        detail={hoursText(bookings[0])}
      />
      <InfoRow
        icon="location-outline"
        title={center.name}
        detail={[center.address, center.city].filter(Boolean).join(', ')}
      />
      {names ? <InfoRow icon="happy-outline" title={names} /> : null}
    </>
  );
}
