import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { Icon } from './Icon';

const COVER = { position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' };

/** The browser's own date input, unseen over the icon. */
export function CalendarButton({ label, value, min, max, onChange }) {
  function handleChange({ target }) {
    if (target.value >= min && target.value <= max) onChange(target.value);
  }

  return (
    <View style={styles.button}>
      <Icon name="calendar-outline" size={24} color={useTone().text} />
      <input
        type="date"
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onClick={({ target }) => target.showPicker()}
        onChange={handleChange}
        style={COVER}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
