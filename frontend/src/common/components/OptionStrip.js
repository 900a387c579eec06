import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** A row of choices that scrolls to the chosen one. An option is `{value, label, above?, disabled?}`. */
export function OptionStrip({ label, options, value, onChange, optionWidth = 80 }) {
  const accent = useTone();
  const scroller = useRef(null);
  const [stripWidth, setStripWidth] = useState(0);
  const width = optionWidth * useWindowDimensions().fontScale;
  const index = options.findIndex((option) => option.value === value);

  useEffect(() => {
    const x = index * (width + SPACE.sm) - (stripWidth - width) / 2;
    if (stripWidth > 0) scroller.current.scrollTo({ x: Math.max(x, 0) });
  }, [index, stripWidth, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.strip}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? COLORS.onFill : option.disabled && COLORS.secondary;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { minWidth: width },
              option.disabled && styles.disabled,
              isChosen && { backgroundColor: accent.fill, borderColor: accent.fill },
            ]}
          >
            {option.above && (
              <AppText variant="caption" color={color}>
                {option.above}
              </AppText>
            )}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm },
  option: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.line,
  },
  disabled: { backgroundColor: COLORS.muted, borderColor: COLORS.muted },
});
