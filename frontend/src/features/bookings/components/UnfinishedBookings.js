import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { useServerTime } from '../../../common/hooks/useServerTime';
import { countdown, dayName } from '../../../common/utils/words';
import { holdTimeLeft, isBeingPaid, isHeld } from '../bookingState';
import { selectUpcoming } from '../redux/keptBookingsSlice';

function Unfinished({ booking }) {
  const navigation = useNavigation();
  const now = useServerTime();
  if (!isHeld(booking, now) && !isBeingPaid(booking)) return null;
  return (
    <Card>
      <InfoRow
        icon="time"
        tone="warning"
        title={
          isBeingPaid(booking)
            ? 'Confirming your payment'
            : `Finish booking · ${countdown(holdTimeLeft(booking, now))} left`
        }
        detail={`${booking.center.name} · ${dayName(booking.date)}`}
        onPress={() => navigation.navigate('Pay', { checkoutId: booking.checkout_id })}
      />
    </Card>
  );
}

/** A card for each checkout that is held but not paid, with its countdown. */
export function UnfinishedBookings() {
  const unpaid = useSelector(selectUpcoming)?.filter(
    (booking) => booking.status === 'pending_payment' || isBeingPaid(booking),
  );
  const checkouts = new Map(unpaid?.map((booking) => [booking.checkout_id, booking]));
  return [...checkouts].map(([id, booking]) => <Unfinished key={id} booking={booking} />);
}
