import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../../common/components/ActionButton';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { sameHoursAs } from '../../centers/choice';

/** Opens Book with the same child, center and hours, so that only the date is left to pick. */
export function BookAgainButton({ booking, ...props }) {
  const navigation = useNavigation();
  const start = { ...sameHoursAs(booking), child_ids: [booking.child_id], date: null };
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
