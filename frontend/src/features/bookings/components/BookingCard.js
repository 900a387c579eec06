import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../../api/serverClock';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { Tappable } from '../../../common/components/Tappable';
import { dayName, money } from '../../../common/utils/words';
import { ACCENTS, LAYOUT, RADIUS, SPACE } from '../../../constants/theme';
import { isCareDay, statusNow } from '../bookingState';
import { BookAgainButton } from './BookAgainButton';
import { BookingStatus } from './BookingStatus';
import { hoursText } from './StaySummary';

export function BookingCard({ booking }) {
  const navigation = useNavigation();
  const now = serverNow();
  const { id, date, center, child_name, price_cents, currency } = booking;

  return (
    <Card style={styles.card}>
      <Tappable
        style={LAYOUT.row}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
      >
        <View style={styles.date}>
          <AppText variant="caption" color={ACCENTS.parent.text}>
            {isCareDay(booking, now) ? 'Today' : dayName(date, 'EEE')}
          </AppText>
          <AppText variant="strong">{dayName(date, 'MMM d')}</AppText>
        </View>
        <View style={LAYOUT.fill}>
          <AppText variant="strong">{center.name}</AppText>
          <AppText variant="note">{hoursText(booking)}</AppText>
          <AppText variant="note">
            {[child_name, money(price_cents, currency)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Tappable>
      <View style={styles.bottom}>
        <BookingStatus booking={{ ...booking, status: statusNow(booking, now) }} />
        <BookAgainButton booking={booking} variant="plain" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  date: {
    minWidth: 68,
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENTS.parent.tint,
  },
  bottom: { ...LAYOUT.wrap, justifyContent: 'space-between' },
});
