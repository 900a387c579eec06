import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** A white card on the grey screen, with an optional title. With `onPress` it is one button. */
export function Card({ title, style, children, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={[styles.card, style]} {...props}>
      {title ? <AppText variant="heading">{title}</AppText> : null}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW.card,
    backgroundColor: COLORS.card,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
});
