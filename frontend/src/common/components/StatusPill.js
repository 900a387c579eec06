import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusPill({ label, tone, icon }) {
  const { text, tint } = useTone(tone);
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  label: { fontWeight: '600', flexShrink: 1 },
});
