import { StyleSheet, Text } from 'react-native';
import { TYPE } from '../../constants/theme';

const HEADINGS = ['display', 'title', 'heading'];

/** Text in one of the theme's `TYPE` styles. The three largest are headings to a screen reader. */
export function AppText({ variant = 'body', color, centered, style, ...props }) {
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      style={[styles[variant], color && { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPE);
