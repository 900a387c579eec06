import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../limits.js';
import { parseCents, priceCents } from '../price.js';
import { anyStay, holdsFor, hours } from './support/property.js';

const PRICES = { price_hour_cents: 1500, price_day_cents: 9000 };
const anyCents = fc.integer({ min: 0, max: LIMITS.priceCents });

test('three hours at 15.00 cost 45.00, and eight are capped at the day price', () => {
  assert.equal(priceCents(PRICES, hours('09:00', '12:00')), 4500);
  assert.equal(priceCents(PRICES, hours('09:00', '17:00')), 9000);
});

test('a full day costs the day price, however late the drop-off', () => {
  assert.equal(priceCents(PRICES, { ...hours('16:00', '18:00'), full_day: true }), 9000);
});

test('half a cent rounds up once: 2.5 hours at 12.55 are 31.38', () => {
  assert.equal(priceCents({ ...PRICES, price_hour_cents: 1255 }, hours('09:00', '11:30')), 3138);
});

test('any hourly price equals half cents added up, rounded up and capped', () => {
  holdsFor({ hour: anyCents, day: anyCents, stay: anyStay() }, ({ hour, day, stay }) => {
    let halfCents = 0n;
    for (let step = stay.from; step < stay.to; step++) halfCents += BigInt(hour);
    const expected = Math.min(Number(halfCents / 2n + (halfCents % 2n)), day);
    assert.equal(priceCents({ price_hour_cents: hour, price_day_cents: day }, stay), expected);
  });
});

test('a typed price is read as whole cents', () => {
  const typed = { 19.99: 1999, $15: 1500, '15,00': 1500, ' 8.2 ': 820, '15 €': 1500, 0: 0 };
  for (const [text, cents] of Object.entries(typed)) assert.equal(parseCents(text), cents, text);
});

test('a typed price that is doubtful is not guessed at', () => {
  for (const text of ['', 'free', '-5', '1,000', '1.500', '19.999', '1e3', '1.2.3', '12 50']) {
    assert.equal(parseCents(text), null, text);
  }
});

test('any number of cents survives being written and read', () => {
  holdsFor({ cents: anyCents }, ({ cents }) => {
    const written = String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');
    assert.equal(parseCents(written), cents);
  });
});
