import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** One of a few choices, side by side. An option is `{value, label, detail?}`. */
export function Segmented({ label, options, value, onChange }) {
  const accent = useTone();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isChosen && { backgroundColor: COLORS.card, borderColor: accent.icon },
            ]}
          >
            <AppText
              variant={option.detail ? 'caption' : 'label'}
              color={isChosen ? accent.text : COLORS.secondary}
              centered
            >
              {option.label}
            </AppText>
            {option.detail && (
              <AppText variant="strong" centered>
                {option.detail}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: COLORS.muted },
  option: {
    flex: 1,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
