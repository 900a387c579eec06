import { useNavigation } from '@react-navigation/native';
import { addDays } from '#rules/calendar';
import { isLiveStatus } from '#rules/statuses';
import { ActionButton } from '../../../common/components/ActionButton';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { sameHoursAs } from '../../centers/choice';

/** Opens Book with the same child, center and hours, so that only the date is left to pick. */
export function BookAgainButton({ booking, ...props }) {
  const navigation = useNavigation();
  // Never the booking's own day, which the child already has.
  const date = isLiveStatus(booking.status) ? addDays(booking.date, 1) : null;
  const start = { ...sameHoursAs(booking), child_ids: [booking.child_id], date };
  return (
    <ActionButton
      title="Book again"
      icon="repeat"
      disabled={!useIsOnline()}
      onPress={() => navigation.navigate('Book', { centerId: booking.center_id, start })}
      {...props}
    />
  );
}
