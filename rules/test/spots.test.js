import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freeSegments, spotsThroughout } from '../spots.js';
import { anyStay, holdsFor, hours } from './support/property.js';

const spotsFor = (capacity, stays, slot) =>
  spotsThroughout(freeSegments(capacity, stays, '07:00', '18:00'), slot);

test('a stay may begin as another ends, but not overlap it', () => {
  const booked = [hours('09:00', '12:00')];
  assert.equal(spotsFor(1, booked, hours('12:00', '14:00')), 1);
  assert.equal(spotsFor(1, booked, hours('07:00', '09:00')), 1);
  assert.equal(spotsFor(1, booked, hours('11:00', '13:00')), 0);
});

test('two stays back to back take one spot, not two', () => {
  const booked = [hours('09:00', '11:00'), hours('11:00', '13:00')];
  assert.equal(spotsFor(2, booked, hours('09:00', '13:00')), 1);
});

test('a room that is over its capacity reads 0', () => {
  const stay = hours('09:00', '12:00');
  assert.equal(spotsFor(1, [stay, stay, stay], stay), 0);
});

test('the spots of any slot equal those found by counting heads every minute', () => {
  const room = { capacity: fc.nat(8), stays: fc.array(anyStay(), { maxLength: 12 }) };
  holdsFor({ ...room, slot: anyStay(14, 36) }, ({ capacity, stays, slot }) => {
    let most = 0;
    for (let minute = slot.from * 30; minute < slot.to * 30; minute++) {
      const there = stays.filter(({ from, to }) => from * 30 <= minute && minute < to * 30);
      most = Math.max(most, there.length);
    }
    assert.equal(spotsFor(capacity, stays, slot), Math.max(capacity - most, 0));
  });
});
