import { Card } from '../../../common/components/Card';
import { PriceLines } from './PriceLines';

/** The price of what is chosen on Book, child by child. */
export function QuoteCard({ slot, quoted, chosen }) {
  const stays = quoted.seats.map(({ room, price_cents }, index) => ({
    ...room,
    ...slot,
    price_cents,
    room_name: room.name,
    child_name: chosen[index].name,
  }));
  return (
    <Card title="Price">
      <PriceLines stays={stays} />
    </Card>
  );
}
