import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftedSlots, slotOn, slotRefusal } from '../slots.js';
import { hours } from './support/property.js';

const day = { refusal: null, open_time: '07:00', close_time: '12:00', earliest_start: '08:00' };

test('a slot is refused with the first thing that is wrong with it', () => {
  const refusals = [
    [hours('08:00', '10:00'), null],
    [hours('10:00', '12:00'), null],
    [hours('06:30', '09:00'), 'outside_hours'],
    [hours('10:30', '12:30'), 'outside_hours'],
    [hours('07:30', '10:00'), 'in_the_past'],
    [hours('08:00', '09:30'), 'too_short'],
  ];
  for (const [slot, refusal] of refusals) assert.equal(slotRefusal(day, slot), refusal);
});

test('a full day runs from the first start, or the chosen drop-off, to closing', () => {
  const fullDay = (start_time) => ({ full_day: true, start_time, end_time: '12:00' });
  assert.deepEqual(slotOn(day, { full_day: true }), fullDay('08:00'));
  assert.deepEqual(slotOn(day, { ...fullDay('09:00'), end_time: '11:00' }), fullDay('09:00'));
});

test('other times keep the length, stay bookable and come nearest first', () => {
  assert.deepEqual(shiftedSlots(day, hours('08:30', '11:00')), [
    hours('08:00', '10:30'),
    hours('09:00', '11:30'),
    hours('09:30', '12:00'),
  ]);
});
