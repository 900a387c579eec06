import { useEffect, useEffectEvent } from 'react';
import { totalCents } from '#rules/price';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { money } from '../../../common/utils/words';
import { Alternatives, OTHERS_TITLE } from '../../bookings/components/Alternatives';
import { StaySummary } from '../../bookings/components/StaySummary';
import { useHold } from '../../bookings/hooks/useHold';

const SPOT_IS_GONE = [
  'slot_full',
  'in_the_past',
  'center_closed',
  'outside_hours',
  'too_short',
  'no_room_for_age',
];

/**
 * A checkout whose hold is over: takes a new one with the same choices, or offers others.
 *
 * @param retakes whether to take it without being asked, for a parent who was busy enrolling
 */
export function HoldEnded({ bookings, retakes, onHeld }) {
  const isOnline = useIsOnline();
  const { hold, error, isHolding } = useHold(onHeld);
  const [{ center_id, date, full_day, start_time, end_time, currency, refund }] = bookings;
  const wanted = {
    center_id,
    child_ids: bookings.map(({ child_id }) => child_id),
    date,
    full_day,
    start_time,
    end_time,
  };
  const price = error?.price_cents ?? totalCents(bookings);
  const holdAgain = () =>
    hold({ ...wanted, expected_price_cents: price, replaces: bookings.map(({ id }) => id) });

  const retake = useEffectEvent(holdAgain);
  useEffect(() => {
    if (retakes) retake();
  }, [retakes]);

  if (SPOT_IS_GONE.includes(error?.code)) {
    return (
      <ScreenFrame>
        <Notice tone="warning" title="That spot has gone">
          {error.message} You were not charged.
        </Notice>
        <Card title={OTHERS_TITLE}>
          <Alternatives wanted={wanted} onHeld={onHeld} />
        </Card>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton
            title={`Hold it again for ${money(price, currency)}`}
            busy={isHolding}
            disabled={!isOnline}
            onPress={holdAgain}
          />
        </>
      }
    >
      <Notice tone="warning" title="The hold has ended">
        {refund
          ? 'Your payment came through too late, so it is refunded in full.'
          : 'You were not charged.'}
      </Notice>
      <Card>
        <StaySummary bookings={bookings} />
      </Card>
    </ScreenFrame>
  );
}
