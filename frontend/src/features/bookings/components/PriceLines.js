import { StyleSheet, View } from 'react-native';
import { totalCents, uncappedCents } from '#rules/price';
import { slotMinutes } from '#rules/slots';
import { AppText } from '../../../common/components/AppText';
import { counted, money } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE, TONES } from '../../../constants/theme';

export function AmountLine({ label, amount, variant = 'body', color }) {
  return (
    <View style={LAYOUT.row}>
      <AppText variant={variant} color={color} style={LAYOUT.fill}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} selectable style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const roomTitle = (name) =>
  /\broom\b/i.test(name) ? name : `${name[0].toUpperCase()}${name.slice(1)} room`;

function Stay({ stay }) {
  const {
    child_name,
    room_name,
    full_day,
    price_cents,
    price_hour_cents,
    price_day_cents,
    currency,
  } = stay;
  const inMoney = (cents) => money(cents, currency);
  const uncapped = full_day ? price_cents : uncappedCents(stay, stay);
  return (
    <View style={LAYOUT.tight}>
      <AppText variant="label">
        {[child_name, roomTitle(room_name)].filter(Boolean).join(' · ')}
      </AppText>
      <AmountLine
        label={
          full_day
            ? 'Full day'
            : `${counted(slotMinutes(stay) / 60, 'hour')} × ${inMoney(price_hour_cents)}`
        }
        amount={inMoney(uncapped)}
      />
      {uncapped > price_cents && (
        <AmountLine
          label={`Capped at the day price, ${inMoney(price_day_cents)}`}
          amount={`−${inMoney(uncapped - price_cents)}`}
          color={TONES.success.text}
        />
      )}
    </View>
  );
}

/** How a total comes about. A stay is a booking, or a quote in a booking's shape. */
export function PriceLines({ stays }) {
  return (
    <>
      {stays.map((stay, index) => (
        <Stay key={index} stay={stay} />
      ))}
      <View style={styles.total}>
        <AmountLine
          label="Total"
          variant="strong"
          amount={money(totalCents(stays), stays[0].currency)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '65%', textAlign: 'right' },
  total: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: COLORS.line },
});
