import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Icon } from '../../../common/components/Icon';
import { clockTime, money } from '../../../common/utils/words';
import { LAYOUT, SPACE, TONES } from '../../../constants/theme';
import { sameHoursAs } from '../../centers/choice';

function wordsFor(other, quoted) {
  const price = money(other.price_cents, quoted.seats[0].room.currency);
  if (!other.slot.full_day) return [`Hourly is cheaper: ${price}`, 'For the same hours'];
  const isSame = other.price_cents === quoted.price_cents;
  return [
    isSame ? 'A full day costs the same' : `A full day is cheaper: ${price}`,
    `Pick up any time until ${clockTime(other.slot.end_time)}`,
  ];
}

/** The other kind of care from the same drop-off, where it gives more for the money. */
export function PriceAdvice({ plan, slot, quoted, onChange }) {
  const otherSlot = { ...slot, full_day: !slot.full_day, end_time: plan.day.close_time };
  const { price_cents = Infinity } = plan.check(otherSlot);
  const isWorthIt = slot.full_day
    ? price_cents < quoted.price_cents
    : price_cents <= quoted.price_cents;
  if (!isWorthIt) return null;

  const [title, detail] = wordsFor({ slot: otherSlot, price_cents }, quoted);
  return (
    <View style={styles.advice}>
      <Icon name="bulb" color={TONES.success.text} />
      <View style={LAYOUT.fill}>
        <AppText variant="label" color={TONES.success.text}>
          {title}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <ActionButton
        title="Switch"
        aria-label={slot.full_day ? 'Switch to hourly' : 'Switch to full day'}
        variant="plain"
        onPress={() => onChange(sameHoursAs(otherSlot))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { ...LAYOUT.row, gap: SPACE.sm, marginTop: -SPACE.xs },
});
