import { useState } from 'react';
import { IconButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { CardList } from '../../../common/components/CardList';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { EmptyView } from '../../../common/components/EmptyView';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { TONES } from '../../../constants/theme';
import { useForgetCardMutation, useSavedCardsQuery } from '../../payments/api/paymentsApi';

const nameOf = ({ brand, last4 }) => (last4 ? `${brand} ending in ${last4}` : brand);

export function SavedCardsScreen() {
  const query = useSavedCardsQuery();
  const [forgetCard] = useForgetCardMutation();
  const [leaving, setLeaving] = useState(null);

  return (
    <ScreenFrame scrolls={false}>
      <CardList
        query={query}
        rows={query.data}
        renderRow={(card) => (
          <Card>
            <InfoRow icon="card" title={nameOf(card)}>
              <IconButton
                icon="trash-outline"
                label={`Remove ${nameOf(card)}`}
                color={TONES.danger.text}
                onPress={() => setLeaving(card)}
              />
            </InfoRow>
          </Card>
        )}
        empty={
          <EmptyView icon="card-outline" title="No saved cards">
            You can save a card the next time you pay.
          </EmptyView>
        }
      />
      {leaving && (
        <ConfirmDialog
          title={`Remove ${nameOf(leaving)}?`}
          message="Bookings paid with it stand, and their refunds still go to it."
          confirmTitle="Remove card"
          keepTitle="Keep it"
          onConfirm={() => forgetCard(leaving.id)}
          onClose={() => setLeaving(null)}
        />
      )}
    </ScreenFrame>
  );
}
