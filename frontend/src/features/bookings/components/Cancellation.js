import { useState } from 'react';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { money } from '../../../common/utils/words';
import { useCancelBookingMutation } from '../api/bookingsApi';
import { canCancelNow } from '../bookingState';
import { deadlineOf } from './StaySummary';

/** Cancel, for a confirmed booking, with its deadline. */
export function Cancellation({ booking, now, onCancelled }) {
  const [cancel] = useCancelBookingMutation();
  const [isAsking, setIsAsking] = useState(false);
  const isOnline = useIsOnline();
  const isOpen = canCancelNow(booking, now);

  return (
    <Card>
      <AppText variant="note">
        {isOpen
          ? `Cancel for a full refund until ${deadlineOf(booking)}.`
          : `Non-refundable. The time to cancel ended ${deadlineOf(booking)}.`}
      </AppText>
      <ActionButton
        title="Cancel booking"
        tone="danger"
        variant="outline"
        disabled={!isOpen || !isOnline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Cancel this booking?"
          message={`You give up the spot, and ${money(booking.price_cents, booking.currency)} goes back to your card.`}
          confirmTitle="Cancel and refund"
          keepTitle="Keep booking"
          onConfirm={() =>
            cancel(booking.id).then((result) => (result.error ? result : onCancelled()))
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
