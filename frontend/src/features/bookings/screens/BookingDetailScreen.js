import { useRef } from 'react';
import { View } from 'react-native';
import { isLiveStatus, isPresent } from '#rules/statuses';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { useServerTime } from '../../../common/hooks/useServerTime';
import { money } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { CallRow } from '../../centers/components/CallRow';
import { enrollmentParams } from '../../enrollment/enrollmentParams';
import { statusNow } from '../bookingState';
import { BookAgainButton } from '../components/BookAgainButton';
import { BookingStatus } from '../components/BookingStatus';
import { Cancellation } from '../components/Cancellation';
import { CheckInCode } from '../components/CheckInCode';
import { Receipt } from '../components/Receipt';
import { StaySummary } from '../components/StaySummary';
import { useBooking } from '../hooks/useBooking';

const DEADLINE_CHECK_MS = 5000;

const CANCEL_REASONS = {
  parent: 'You cancelled this booking.',
  hold_expired: 'The hold ended before it was paid.',
  center_closed: 'The center is closed that day.',
  center_unverified: 'This center no longer takes bookings.',
};

function Outcome({ booking: { status, cancel_reason, refund, currency } }) {
  if (status === 'no_show')
    return (
      <Notice tone="warning">
        There was no check-in in time, so the spot was released with no refund.
      </Notice>
    );
  if (status !== 'cancelled') return null;
  const amount = refund && money(refund.amount_cents, currency);
  const refundWords =
    refund?.status === 'pending'
      ? `Your refund of ${amount} is on its way.`
      : `${amount} was refunded to your card.`;
  return (
    <Notice title={CANCEL_REASONS[cancel_reason] ?? 'This booking had to be cancelled.'}>
      {refund && refundWords}
    </Notice>
  );
}

export function BookingDetailScreen({ navigation, route }) {
  const { query, booking: stored } = useBooking(route.params.bookingId);
  const now = useServerTime(DEADLINE_CHECK_MS);
  const scroller = useRef(null);
  if (!stored) return <WaitingScreen query={query} />;

  const booking = { ...stored, status: statusNow(stored, now) };
  const { id, status, center } = booking;
  const isOpen = isLiveStatus(status) || isPresent(booking);

  return (
    <ScreenFrame
      scrollRef={scroller}
      footer={
        <View style={LAYOUT.row}>
          <ActionButton
            title="Message"
            variant="outline"
            onPress={() =>
              navigation.navigate('Conversation', { centerId: center.id, title: center.name })
            }
          />
          <BookAgainButton booking={booking} style={LAYOUT.fill} />
        </View>
      }
    >
      <Outcome booking={booking} />
      {isOpen && booking.qr_token && <CheckInCode booking={booking} now={now} />}
      <Card>
        <View style={LAYOUT.wrap}>
          <BookingStatus booking={booking} />
        </View>
        <StaySummary bookings={[booking]} />
        <CallRow phone={center.phone} />
        {booking.checked_in_at && (
          <InfoRow
            icon="images-outline"
            title="Care feed"
            detail="Naps, meals and photos"
            onPress={() => navigation.navigate('CareFeed', { bookingId: id })}
          />
        )}
        {isOpen && (
          <InfoRow
            icon="people-outline"
            title="Pickup persons and consents"
            onPress={() => navigation.navigate('Enrollment', enrollmentParams(booking))}
          />
        )}
      </Card>
      {status === 'confirmed' && (
        <Cancellation
          booking={booking}
          now={now}
          onCancelled={() => scroller.current?.scrollTo({ y: 0 })}
        />
      )}
      {booking.paid_at && <Receipt booking={booking} />}
    </ScreenFrame>
  );
}
