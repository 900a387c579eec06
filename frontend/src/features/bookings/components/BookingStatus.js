import { StatusPill } from '../../../common/components/StatusPill';
import { isBeingPaid } from '../bookingState';

const LOOKS = {
  pending_payment: { label: 'Not paid yet', tone: 'warning', icon: 'time' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'checkmark-circle' },
  checked_in: { label: 'Checked in', tone: 'accent', icon: 'happy' },
  // A booking also completes when the center closes, so only a recorded check-out says "picked up".
  completed: { label: 'Completed', tone: 'neutral', icon: 'flag' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  no_show: { label: 'No-show', tone: 'neutral', icon: 'remove-circle' },
};

export function BookingStatus({ booking }) {
  if (isBeingPaid(booking))
    return <StatusPill label="Payment pending" tone="warning" icon="time" />;
  if (booking.checked_out_at) return <StatusPill label="Picked up" tone="neutral" icon="home" />;
  return <StatusPill {...LOOKS[booking.status]} />;
}
