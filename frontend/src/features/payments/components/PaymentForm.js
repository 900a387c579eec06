import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { totalCents } from '#rules/price';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { firstName, money } from '../../../common/utils/words';
import { useCancelBookingMutation } from '../../bookings/api/bookingsApi';
import { isBeingPaid } from '../../bookings/bookingState';
import { PriceLines } from '../../bookings/components/PriceLines';
import { StaySummary } from '../../bookings/components/StaySummary';
import { usePayMutation, useSavedCardsQuery } from '../api/paymentsApi';
import { BLANK_CARD, tokenizeCard } from '../cards';
import { PaymentMethods } from './PaymentMethods';
import { PayTerms } from './PayTerms';

/**
 * Pay, for the bookings of a checkout. While `takenOverBy` is set it shows that instead, and keeps
 * the card that was typed.
 */
export function PaymentForm({ bookings, onEnroll, takenOverBy }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cards = useSavedCardsQuery();
  const [pay, paying] = usePayMutation();
  const [release, releasing] = useCancelBookingMutation();
  const [pickedMethod, setPickedMethod] = useState();
  const savedCards = cards.data ?? (cards.isError ? [] : undefined);
  const method = pickedMethod === undefined ? (savedCards?.[0]?.id ?? null) : pickedMethod;

  const [first] = bookings;
  const total = totalCents(bookings);
  const form = useRuledForm({
    initialValues: BLANK_CARD,
    check: (card) => (method ? { values: { payment_method_id: method } } : tokenizeCard(card)),
    onSubmit: (card) => pay({ ...card, bookingId: first.id, expected_price_cents: total }),
  });
  if (takenOverBy) return takenOverBy;

  async function releaseHolds() {
    const results = await Promise.all(bookings.map(({ id }) => release(id)));
    if (results.every(({ data }) => data)) navigation.goBack();
  }

  const unenrolled = bookings.find((booking) => !booking.enrolled);
  const isPending = isBeingPaid(first) || paying.data?.status === 'paid';
  const isBusy = isPending || form.isSubmitting;
  const decline = !isBusy &&
    first.payment?.status === 'declined' && {
      message: `${first.payment.reason} You were not charged.`,
    };

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={!isBusy && (form.failure || releasing.error || decline)} />
          {isBeingPaid(first) && !form.isSubmitting ? (
            <Notice icon="time" title="Confirming with your bank">
              You will not be charged twice. It is safe to leave this screen.
            </Notice>
          ) : (
            <PayTerms booking={first} />
          )}
          <ActionButton
            title={`Pay ${money(total, first.currency)}`}
            icon="lock-closed"
            busy={isBusy}
            disabled={!isOnline || !savedCards}
            onPress={unenrolled ? () => onEnroll(unenrolled) : form.submit}
          />
        </>
      }
    >
      {unenrolled && (
        <Notice
          tone="warning"
          title={`${firstName(unenrolled.child_name)} needs enrolling here`}
          action={{ title: 'Fill in the form', onPress: () => onEnroll(unenrolled) }}
        >
          Each center asks a few questions once, before the first booking.
        </Notice>
      )}
      <Card>
        <StaySummary bookings={bookings} />
      </Card>
      <PaymentMethods
        savedCards={savedCards}
        method={method}
        onMethodChange={setPickedMethod}
        form={form}
      />
      <Card title="Price">
        <PriceLines stays={bookings} />
      </Card>
      <ActionButton
        title="Release this hold"
        variant="plain"
        tone="danger"
        disabled={isBusy || !isOnline}
        onPress={releaseHolds}
      />
    </ScreenFrame>
  );
}
