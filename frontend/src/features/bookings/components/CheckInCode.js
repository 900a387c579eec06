import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { Notice } from '../../../common/components/Notice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { dayName } from '../../../common/utils/words';
import { SPACE } from '../../../constants/theme';
import { isCareDay } from '../bookingState';

const CODE_SIZE = 220;

/** The QR code, on the day of care and for as long as the child is there. */
export function CheckInCode({ booking, now }) {
  const { qr_token, checked_in_at, date } = booking;
  // Offline there is only the phone's clock to go by, and a wrong one must not hide the code.
  const isOnline = useIsOnline();
  if (isOnline && !checked_in_at && !isCareDay(booking, now)) {
    return (
      <Notice icon="qr-code">
        Your check-in code appears here on {dayName(date)}. It works with no signal.
      </Notice>
    );
  }
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label="Check-in QR code">
        <QRCode value={qr_token} size={CODE_SIZE} quietZone={SPACE.lg} />
      </View>
      <AppText variant="note" centered>
        Show this to staff at {checked_in_at ? 'pick-up' : 'drop-off'}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 0, paddingTop: SPACE.sm } });
