import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { WaitingScreen } from '../../../common/components/ScreenFrame';
import { useServerTime } from '../../../common/hooks/useServerTime';
import { isBeingPaid, isHeld } from '../../bookings/bookingState';
import { useCheckout } from '../../bookings/hooks/useBooking';
import { enrollmentParams } from '../../enrollment/enrollmentParams';
import { HoldEnded } from '../components/HoldEnded';
import { PaymentForm } from '../components/PaymentForm';

const PENDING_POLL_MS = 1000;

/** Opens each missing enrollment once by itself. After that it is the parent's to open. */
function useEnrollmentDetour(navigation, held) {
  const isFocused = useIsFocused();
  const opened = useRef(new Set());
  const keyOf = ({ child_id, center_id }) => `${child_id} ${center_id}`;

  function enroll(booking) {
    opened.current.add(keyOf(booking));
    navigation.navigate('Enrollment', enrollmentParams(booking));
  }

  const openNext = useEffectEvent(() => {
    const next = held.find((booking) => !booking.enrolled && !opened.current.has(keyOf(booking)));
    if (next) enroll(next);
  });
  const missing = held
    .filter((booking) => !booking.enrolled)
    .map(keyOf)
    .join();
  useEffect(() => {
    if (isFocused && missing) openNext();
  }, [isFocused, missing]);

  return enroll;
}

export function PayScreen({ navigation, route }) {
  const { checkoutId } = route.params;
  const isFocused = useIsFocused();
  const now = useServerTime();
  const [isPolling, setIsPolling] = useState(false);
  const [endedWhileAway, setEndedWhileAway] = useState(null);
  const { query, bookings } = useCheckout(checkoutId, {
    pollingInterval: isPolling ? PENDING_POLL_MS : 0,
  });

  const open = bookings.filter((booking) => isHeld(booking, now) || isBeingPaid(booking));
  const isConfirmed = bookings.some((booking) => booking.paid_at && booking.status !== 'cancelled');
  const hasEnded = bookings.length > 0 && open.length === 0 && !isConfirmed;
  const enroll = useEnrollmentDetour(navigation, open);

  if (isPolling !== open.some(isBeingPaid)) setIsPolling(!isPolling);
  if (hasEnded && !isFocused && endedWhileAway !== checkoutId) setEndedWhileAway(checkoutId);

  // Back from the confirmation leads to the tabs, never to a Pay that has been paid.
  useEffect(() => {
    if (!isConfirmed || !isFocused) return;
    const [tabs] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabs, { name: 'BookingConfirmed', params: { checkoutId } }],
    });
  }, [checkoutId, isConfirmed, isFocused, navigation]);

  if (bookings.length === 0) return <WaitingScreen query={query} />;
  return (
    <PaymentForm
      bookings={open.length > 0 ? open : bookings}
      onEnroll={enroll}
      takenOverBy={
        hasEnded && (
          <HoldEnded
            key={checkoutId}
            bookings={bookings}
            retakes={isFocused && endedWhileAway === checkoutId}
            onHeld={(id) => navigation.setParams({ checkoutId: id })}
          />
        )
      }
    />
  );
}
