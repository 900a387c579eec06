// The controls that Home and Book share for choosing who and when.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '#rules/calendar';
import { LIMITS } from '#rules/limits';
import { isClosedOn } from '#rules/slots';
import { CalendarButton } from '../../../common/components/CalendarButton';
import { Chip } from '../../../common/components/Chip';
import { OptionStrip } from '../../../common/components/OptionStrip';
import { Segmented } from '../../../common/components/Segmented';
import { dayName, nearDayName } from '../../../common/utils/words';
import { LAYOUT, SPACE } from '../../../constants/theme';

const DAYS_IN_STRIP = 14;

/** One child is always chosen. Several are booked together. */
export function ChildChips({ family, chosenIds, onChange, onLeave }) {
  const navigation = useNavigation();

  function toggle(id) {
    const next = chosenIds.includes(id)
      ? chosenIds.filter((other) => other !== id)
      : [...chosenIds, id];
    if (next.length > 0 && next.length <= LIMITS.liveHolds) onChange({ child_ids: next });
  }

  function addChild() {
    onLeave?.();
    navigation.navigate('ChildForm');
  }

  return (
    <View style={LAYOUT.wrap}>
      {family.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          selected={chosenIds.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
      <Chip
        label={family.length > 0 ? 'Add' : 'Add a child'}
        aria-label="Add a child"
        icon="add"
        onPress={addChild}
      />
    </View>
  );
}

/** @param center if given, its closed days cannot be picked */
export const DateStrip = memo(function DateStrip({ today, date, center, onChange }) {
  const soon = Array.from({ length: DAYS_IN_STRIP }, (_, days) => addDays(today, days));
  const options = [...new Set([...soon, date])].map((value) => {
    const disabled = Boolean(center) && isClosedOn(center, value);
    return {
      value,
      disabled,
      above: nearDayName(value, today, 'EEE'),
      label: disabled ? 'Closed' : dayName(value, 'MMM d'),
    };
  });
  const pick = (picked) => onChange({ date: picked });

  return (
    <View style={styles.dates}>
      <View style={LAYOUT.fill}>
        <OptionStrip optionWidth={62} label="Date" options={options} value={date} onChange={pick} />
      </View>
      <CalendarButton
        label="Another date"
        value={date}
        min={today}
        max={addDays(today, LIMITS.daysAhead)}
        onChange={pick}
      />
    </View>
  );
});

const KINDS_OF_CARE = [
  { value: false, label: 'Hourly' },
  { value: true, label: 'Full day' },
];

export function KindOfCare({ isFullDay, onChange }) {
  return (
    <Segmented
      label="Kind of care"
      options={KINDS_OF_CARE}
      value={isFullDay}
      onChange={(full_day) => onChange({ full_day, drop_off: null })}
    />
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.sm },
});
