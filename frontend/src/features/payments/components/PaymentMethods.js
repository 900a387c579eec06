import { View } from 'react-native';
import { useServerSettingsQuery } from '../../../api/serviceApi';
import { Card } from '../../../common/components/Card';
import { ChoiceRow } from '../../../common/components/ChoiceRow';
import { Notice } from '../../../common/components/Notice';
import { Spinner } from '../../../common/components/QueryState';
import { TextField } from '../../../common/components/TextField';
import { masked } from '../../../common/utils/masks';
import { LAYOUT } from '../../../constants/theme';
import { cardName, maskCardNumber, maskExpiry } from '../cards';

function CardFields({ form }) {
  const field = (name, mask) => ({
    ...form.field(name),
    inputMode: 'numeric',
    onChangeText: (text) => form.set(name, mask(text)),
  });
  return (
    <>
      <TextField
        label="Card number"
        autoComplete="cc-number"
        {...field('number', maskCardNumber)}
      />
      <View style={[LAYOUT.row, { alignItems: 'flex-start' }]}>
        <TextField
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          style={LAYOUT.fill}
          {...field('expiry', maskExpiry)}
        />
        <TextField
          label="Security code"
          autoComplete="cc-csc"
          style={LAYOUT.fill}
          {...field('code', (text) => masked(text, '####'))}
        />
      </View>
      <ChoiceRow
        title="Save this card"
        detail="Pay in one tap next time"
        checked={form.values.save}
        onPress={() => form.set('save', !form.values.save)}
      />
    </>
  );
}

/** @param method the id of the chosen saved card, or null for the card form */
export function PaymentMethods({ savedCards, method, onMethodChange, form }) {
  const { data: settings } = useServerSettingsQuery();
  const radio = (id) => ({
    role: 'radio',
    checked: method === id,
    onPress: () => onMethodChange(id),
  });
  return (
    <Card title="Pay with">
      {settings?.test_payments && (
        <Notice icon="flask" title="Test payment: no money moves">
          {method === null && 'Use 4242 4242 4242 4242, any future date and any code.'}
        </Notice>
      )}
      {!savedCards && <Spinner />}
      {savedCards?.length > 0 && (
        <View role="radiogroup" aria-label="Card" style={LAYOUT.stack}>
          {savedCards.map((card) => (
            <ChoiceRow
              key={card.id}
              icon="card-outline"
              title={cardName(card)}
              {...radio(card.id)}
            />
          ))}
          <ChoiceRow icon="add" title="Another card" {...radio(null)} />
        </View>
      )}
      {savedCards && method === null && <CardFields form={form} />}
    </Card>
  );
}
