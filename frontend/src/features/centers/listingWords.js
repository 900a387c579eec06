import { REFUSALS } from '#rules/refusals';
import { counted, money } from '../../common/utils/words';
import { ACCENTS, COLORS } from '../../constants/theme';

const FEW_SPOTS = 2;

const BRIEF_REFUSALS = {
  slot_full: { pin: 'Full', row: 'Full' },
  no_room_for_age: { pin: 'No room', row: REFUSALS.no_room_for_age },
  center_closed: { pin: 'Closed', row: 'Closed that day' },
  outside_hours: { pin: 'Closed', row: 'Not open for those hours' },
  too_short: { pin: 'Closing', row: 'Closes too soon' },
  in_the_past: { pin: 'Passed', row: 'That time has passed' },
  too_far_ahead: { pin: 'Not yet', row: 'Not open for booking yet' },
};

export const spotsStatus = (spots) => ({
  label: `${counted(spots, 'spot')} left`,
  tone: spots <= FEW_SPOTS ? 'warning' : 'success',
});

/** What a center's pin and row say: `{pin, price, priceNote, status}`, the last three if any. */
export function listingWords({ offer, refusal, from_hour_cents, currency }) {
  const brief = (cents) => money(cents, currency, { brief: true });
  if (offer) {
    const price = brief(offer.price_cents);
    return { pin: price, price, priceNote: 'total', status: spotsStatus(offer.spots) };
  }
  if (refusal || from_hour_cents === null) {
    const { pin, row } = BRIEF_REFUSALS[refusal ?? 'no_room_for_age'];
    return { pin, status: { label: row, tone: 'neutral' } };
  }
  return {
    pin: `${brief(from_hour_cents)}/h`,
    price: `${brief(from_hour_cents)}+`,
    priceNote: 'an hour',
  };
}

/** How a pin is drawn, on the phone's map and on the web's. */
export function pinLook(pin, isSelected) {
  const accent = ACCENTS.parent;
  if (pin.count > 1) {
    // A cluster that is small enough comes with the price of its cheapest center.
    const { price } = pin.offer ? listingWords(pin) : {};
    const text = price ? `${price}+ (${pin.count})` : String(pin.count);
    const label = `${pin.count} centers${price ? `, from ${price}` : ''}. Zoom in`;
    return { text, label, color: accent.text, fill: accent.tint, edge: accent.icon, layer: 1 };
  }
  const words = listingWords(pin);
  const shared = { text: words.pin, label: `Pin: ${pin.name}, ${words.pin}` };
  if (isSelected)
    return { ...shared, color: COLORS.onFill, fill: COLORS.title, edge: COLORS.card, layer: 3 };
  if (!words.price)
    return { ...shared, color: COLORS.secondary, fill: COLORS.muted, edge: COLORS.card, layer: 0 };
  return { ...shared, color: COLORS.onFill, fill: accent.fill, edge: COLORS.card, layer: 2 };
}
