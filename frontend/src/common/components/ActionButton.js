import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

function colorsOf(variant, { fill, text }, disabled) {
  const color = disabled ? COLORS.secondary : text;
  if (variant === 'plain') return { color, box: styles.plain };
  if (variant === 'outline') return { color, box: { borderColor: disabled ? COLORS.line : text } };
  return {
    color: disabled ? color : COLORS.onFill,
    box: { backgroundColor: disabled ? COLORS.line : fill },
  };
}

/**
 * A button. If `onPress` gives a promise, it is busy until that settles and ignores further taps.
 *
 * @param variant filled, outline or plain
 * @param tone danger for what destroys something; the role's accent by default
 */
export function ActionButton({
  title,
  onPress,
  variant = 'filled',
  tone,
  icon,
  busy,
  disabled,
  style,
  ...props
}) {
  const running = useRef(false);
  const [isWaiting, setIsWaiting] = useState(false);
  const { color, box } = colorsOf(variant, useTone(tone), disabled);
  const isBusy = Boolean(busy) || isWaiting;

  async function handlePress() {
    if (running.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    running.current = true;
    setIsWaiting(true);
    try {
      await result;
    } finally {
      running.current = false;
      setIsWaiting(false);
    }
  }

  return (
    <Tappable
      onPress={handlePress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, box, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} centered style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

/** A button that is only an icon. */
export function IconButton({ icon, label, color, style, ...props }) {
  const accent = useTone();
  return (
    <Tappable aria-label={label} style={[styles.iconOnly, style]} {...props}>
      <Icon name={icon} size={24} color={color ?? accent.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plain: { minHeight: SIZE.touch, paddingHorizontal: 0 },
  title: { flexShrink: 1 },
  iconOnly: { alignItems: 'center' },
});
