import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/theme';

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
