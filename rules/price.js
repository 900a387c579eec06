import { slotMinutes } from './slots.js';

/** Hours times the hourly price, rounded half up once, before the day cap. */
export const uncappedCents = (prices, slot) =>
  Math.floor((slotMinutes(slot) * prices.price_hour_cents + 30) / 60);

export const priceCents = (prices, slot) =>
  slot.full_day
    ? prices.price_day_cents
    : Math.min(uncappedCents(prices, slot), prices.price_day_cents);

export const totalCents = (priced) => priced.reduce((sum, item) => sum + item.price_cents, 0);

/** Reads '19.99', '$15' or '15,00' as whole cents, or gives null. No float is involved. */
export function parseCents(text) {
  const match = /^\p{Sc}?\s*(\d{1,9})(?:[.,](\d{1,2})0{0,4})?\s*\p{Sc}?$/u.exec(text.trim());
  // '1,000' and '1.500' could be thousands, so three decimals are never read as cents.
  if (!match || /[.,]\d{3}(?!\d)/.test(text)) return null;
  return Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}
