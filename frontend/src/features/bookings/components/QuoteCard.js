import { Card } from '../../../common/components/Card';
import { Notice } from '../../../common/components/Notice';
import { clockTime, money } from '../../../common/utils/words';
import { sameHoursAs } from '../../centers/choice';
import { priceAdvice } from '../bookingPlan';
import { PriceLines } from './PriceLines';

function Advice({ advice: { slot, price_cents }, quoted, onChange }) {
  const price = money(price_cents, quoted.seats[0].room.currency);
  const onPress = () => onChange(sameHoursAs(slot));
  if (!slot.full_day) {
    return (
      <Notice
        tone="success"
        icon="bulb"
        title={`Hourly is cheaper: ${price}`}
        action={{ title: 'Switch to hourly', onPress }}
      >
        The same hours, for less than the day price.
      </Notice>
    );
  }
  return (
    <Notice
      icon="bulb"
      title={
        price_cents === quoted.price_cents
          ? 'A full day costs the same'
          : `A full day is cheaper: ${price}`
      }
      action={{ title: 'Switch to full day', onPress }}
    >
      Keep your drop-off, and pick up any time until {clockTime(slot.end_time)}.
    </Notice>
  );
}

/** The price of what is chosen on Book, child by child, and a better way to book it if there is one. */
export function QuoteCard({ plan, slot, quoted, chosen, onChange }) {
  const advice = priceAdvice(plan, slot, quoted);
  const stays = quoted.seats.map(({ room, price_cents }, index) => ({
    ...room,
    ...slot,
    price_cents,
    room_name: room.name,
    child_name: chosen[index].name,
  }));
  return (
    <Card title="Price">
      {advice && <Advice advice={advice} quoted={quoted} onChange={onChange} />}
      <PriceLines stays={stays} />
    </Card>
  );
}
