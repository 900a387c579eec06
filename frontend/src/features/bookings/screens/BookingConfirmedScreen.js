import { totalCents } from '#rules/price';
import { NO_SHOW_MS } from '#rules/statuses';
import { HOUR_MS } from '#rules/calendar';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { EmptyView } from '../../../common/components/EmptyView';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { firstName, money } from '../../../common/utils/words';
import { cardName } from '../../payments/cards';
import { StaySummary } from '../components/StaySummary';
import { useCheckout } from '../hooks/useBooking';

export function BookingConfirmedScreen({ navigation, route }) {
  const { query, bookings: checkout } = useCheckout(route.params.checkoutId);
  const bookings = checkout.filter((booking) => booking.paid_at && !booking.refund);
  if (bookings.length === 0) return <WaitingScreen query={query} />;
  const [{ currency, payment }] = bookings;

  return (
    <ScreenFrame
      footer={
        <>
          {bookings.map(({ id, child_name }) => (
            <ActionButton
              key={id}
              title={
                bookings.length > 1 ? `View ${firstName(child_name)}’s booking` : 'View booking'
              }
              variant="outline"
              onPress={() => navigation.replace('BookingDetail', { bookingId: id })}
            />
          ))}
          <ActionButton
            title="Done"
            onPress={() => navigation.popTo('Tabs', { screen: 'Bookings' })}
          />
        </>
      }
    >
      <EmptyView icon="checkmark" tone="success" title="Booking confirmed">
        {money(totalCents(bookings), currency)} paid with {cardName(payment)}
      </EmptyView>
      <Card>
        <StaySummary bookings={bookings} />
        <InfoRow
          icon="qr-code-outline"
          title="Check in by QR code"
          detail={`It shows in the booking on the day. Your spot waits ${NO_SHOW_MS / HOUR_MS} hours after drop-off time.`}
        />
      </Card>
    </ScreenFrame>
  );
}
