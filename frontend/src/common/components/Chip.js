import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A small rounded button. With `role` radio or checkbox it is a choice, ticked when `selected`. */
export function Chip({ label, icon, selected = false, role = 'button', style, ...props }) {
  const accent = useTone();
  const isChoice = role !== 'button';
  const shownIcon = isChoice && selected ? 'checkmark' : icon;
  const color = selected ? accent.text : COLORS.title;
  return (
    <Tappable
      role={role}
      aria-checked={isChoice ? selected : undefined}
      style={[
        styles.chip,
        selected && { backgroundColor: accent.tint, borderColor: accent.icon },
        style,
      ]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={accent.text} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  label: { flexShrink: 1 },
});
