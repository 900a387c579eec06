import { roomForm } from '#rules/careForms';
import { checkForm } from '#rules/fields';
import { parseCents } from '#rules/price';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { TextField } from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useEditRoomMutation } from '../api/frontDeskApi';
import { OverCapacity } from '../components/OverCapacity';

const priceText = (cents) => (cents / 100).toFixed(2);

/** Only what was changed, since an import leaves alone whatever staff have set. */
function changesTo(room, typed) {
  const read = {
    capacity: /^\d+$/.test(typed.capacity.trim()) ? Number(typed.capacity) : null,
    price_hour_cents: parseCents(typed.price_hour_cents),
    price_day_cents: parseCents(typed.price_day_cents),
  };
  return Object.fromEntries(Object.entries(read).filter(([field, value]) => value !== room[field]));
}

export function RoomEditScreen({ route }) {
  const { room } = route.params;
  const isOnline = useIsOnline();
  const [editRoom, { isSuccess }] = useEditRoomMutation();
  const form = useRuledForm({
    initialValues: {
      capacity: String(room.capacity),
      price_hour_cents: priceText(room.price_hour_cents),
      price_day_cents: priceText(room.price_day_cents),
    },
    check: (typed) => checkForm(roomForm, changesTo(room, typed)),
    onSubmit: (changes) => editRoom({ id: room.id, ...changes }),
  });

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton
            title="Save"
            disabled={!isOnline}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <OverCapacity room={room} />
      <Card title={room.name}>
        <TextField
          label="Capacity"
          hint="Drop-in children at one time. Lowering it cancels nothing."
          inputMode="numeric"
          {...form.field('capacity')}
        />
        <TextField
          label={`Hourly price (${room.currency})`}
          inputMode="decimal"
          {...form.field('price_hour_cents')}
        />
        <TextField
          label={`Full-day price (${room.currency})`}
          hint="Also the most that an hourly booking costs. Existing bookings keep their price."
          inputMode="decimal"
          {...form.field('price_day_cents')}
        />
      </Card>
      <DiscardGuard hasChanges={form.isDirty} isSaved={isSuccess} />
    </ScreenFrame>
  );
}
