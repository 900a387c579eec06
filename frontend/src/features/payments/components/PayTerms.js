import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Icon } from '../../../common/components/Icon';
import { useServerTime } from '../../../common/hooks/useServerTime';
import { countdown } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE, TONES } from '../../../constants/theme';
import { holdTimeLeft, isRefundable } from '../../bookings/bookingState';
import { deadlineOf } from '../../bookings/components/StaySummary';

function Term({ icon, color = COLORS.secondary, children }) {
  return (
    <View style={[LAYOUT.row, { gap: SPACE.sm }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="note" color={color} style={LAYOUT.fill}>
        {children}
      </AppText>
    </View>
  );
}

/** Right above Pay, so that nobody pays without having them in view. */
export function PayTerms({ booking }) {
  const now = useServerTime();
  return (
    <View style={LAYOUT.tight}>
      <Term icon="time-outline">Held for you for {countdown(holdTimeLeft(booking, now))}</Term>
      {isRefundable(booking, now) ? (
        <Term icon="refresh-outline">Full refund until {deadlineOf(booking)}</Term>
      ) : (
        <Term icon="alert-circle" color={TONES.warning.text}>
          Non-refundable: drop-off is under {booking.cancel_hours} h away
        </Term>
      )}
    </View>
  );
}
