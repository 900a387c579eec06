import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { dayName, money, timeRange } from '../../../common/utils/words';

const FATES = {
  forfeited: { title: 'Cancelled with no refund', note: 'The time to cancel these has passed.' },
  refunded: { title: 'Cancelled and refunded in full' },
  refunded_if_charged: { title: 'Cancelled, and refunded if the payment goes through' },
  released: { title: 'Unpaid holds, released', isUnpaid: true },
};

/** The bookings that deleting the account ends, grouped by what happens to their money. */
export function BookingFates({ bookings }) {
  return Object.entries(FATES).map(([fate, { title, note, isUnpaid }]) => {
    const listed = bookings.filter((booking) => booking.fate === fate);
    if (listed.length === 0) return null;
    return (
      <Card key={fate} title={title}>
        {note && <AppText variant="note">{note}</AppText>}
        {listed.map(
          ({ id, child_name, center_name, date, start_time, end_time, price_cents, currency }) => (
            <InfoRow
              key={id}
              title={child_name ? `${child_name} at ${center_name}` : center_name}
              detail={`${dayName(date)}, ${timeRange(start_time, end_time, { brief: true })}`}
            >
              {!isUnpaid && <AppText variant="strong">{money(price_cents, currency)}</AppText>}
            </InfoRow>
          ),
        )}
      </Card>
    );
  });
}
