import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { money } from '../../../common/utils/words';
import { LAYOUT, TONES } from '../../../constants/theme';
import { cardName } from '../../payments/cards';
import { AmountLine, PriceLines } from './PriceLines';

const REFUND_LINES = {
  succeeded: { label: 'Refunded', color: TONES.success.text },
  pending: { label: 'Refund pending', color: TONES.warning.text },
};

export function Receipt({ booking }) {
  const { payment, payment_ref, refund, currency } = booking;
  return (
    <Card title="Receipt">
      <PriceLines stays={[booking]} />
      {refund && (
        <AmountLine
          variant="strong"
          {...REFUND_LINES[refund.status]}
          amount={money(refund.amount_cents, currency)}
        />
      )}
      <View style={LAYOUT.tight}>
        <AppText variant="note">Paid with {cardName(payment)}</AppText>
        <AppText variant="caption" selectable>
          Reference {payment_ref}
        </AppText>
      </View>
    </Card>
  );
}
