import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SIZE, SPACE, TONES, TYPE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';

export function FieldError({ id, children }) {
  if (!children) return null;
  return (
    <AppText id={id} role="alert" variant="note" color={TONES.danger.text}>
      {children}
    </AppText>
  );
}

/**
 * A labelled input with its error, or else its hint, below. Other props go to the TextInput.
 *
 * @param name what a screen reader calls it, where the label alone would be ambiguous
 * @param trailing an element inside the box, after the text
 */
export function TextField({ label, name = label, hint, error, trailing, style, ...input }) {
  const accent = useTone();
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const edge = error ? TONES.danger.icon : isFocused && accent.icon;

  return (
    <View style={[LAYOUT.tight, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          edge && { borderColor: edge },
          isFocused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        <TextInput
          aria-label={name}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          placeholderTextColor={COLORS.secondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      <FieldError id={errorId}>{error}</FieldError>
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.card,
  },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: SPACE.md,
    // The box draws the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 68, maxHeight: 160, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
