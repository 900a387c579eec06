import { View } from 'react-native';
import { StatusPill } from '../../../common/components/StatusPill';
import { LAYOUT } from '../../../constants/theme';

const STATUS_PILLS = {
  confirmed: { label: 'Expected', icon: 'time-outline' },
  checked_in: { label: 'Checked in', icon: 'checkmark-circle', tone: 'success' },
  completed: { label: 'Checked out', icon: 'exit-outline', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close-circle-outline', tone: 'neutral' },
  no_show: { label: 'No-show', icon: 'close-circle-outline', tone: 'neutral' },
};

const MISSING_CHECK_OUT = { label: 'No check-out recorded', icon: 'alert-circle', tone: 'warning' };

/** A booking's status as staff read it, with whatever needs their attention. */
export function StayPills({ stay }) {
  return (
    <View style={LAYOUT.wrap}>
      <StatusPill {...(stay.missing_check_out ? MISSING_CHECK_OUT : STATUS_PILLS[stay.status])} />
      {stay.has_allergies && <StatusPill label="Allergies" icon="warning" tone="danger" />}
      {stay.has_safety_card && stay.enrollment_status === 'submitted' && (
        <StatusPill label="Form to read" icon="document-text-outline" tone="warning" />
      )}
    </View>
  );
}
