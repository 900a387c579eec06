import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE, TONES } from '../../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={COLORS.onFill} />
      <AppText variant="label" color={COLORS.onFill}>
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    backgroundColor: TONES.neutral.fill,
  },
});
