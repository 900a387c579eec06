import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AGE_GROUPS, ageInMonths, roomTakesAge } from '../age.js';
import { addDays, isCalendarDate } from '../calendar.js';
import { holdsFor } from './support/property.js';

const groupsAt = (months) =>
  Object.keys(AGE_GROUPS).filter((group) => roomTakesAge(AGE_GROUPS[group], months));

/** Lives through each day, and counts those on which a month is completed. */
function monthsLived(birthDate, days) {
  const day = new Date(birthDate);
  const birthDay = day.getUTCDate();
  let months = 0;
  for (let lived = 0; lived < days; lived++) {
    day.setUTCDate(day.getUTCDate() + 1);
    const endsMonth = new Date(day.getTime() + 86_400_000).getUTCDate() === 1;
    if (day.getUTCDate() === birthDay || (endsMonth && day.getUTCDate() < birthDay)) months++;
  }
  return months;
}

test('a child is an infant until the day before the first birthday', () => {
  assert.deepEqual(groupsAt(ageInMonths('2026-03-15', '2027-03-14')), ['infant']);
  assert.deepEqual(groupsAt(ageInMonths('2026-03-15', '2027-03-15')), ['toddler']);
});

test('the default groups meet at 12, 36 and 60 months, and end at 156', () => {
  assert.deepEqual(
    [-1, 0, 11, 12, 35, 36, 59, 60, 155, 156].map((months) => groupsAt(months).join()),
    [
      '',
      'infant',
      'infant',
      'toddler',
      'toddler',
      'preschool',
      'preschool',
      'school',
      'school',
      '',
    ],
  );
});

test('where a month lacks the birth day, its last day counts', () => {
  assert.equal(ageInMonths('2025-10-31', '2027-04-29'), 17);
  assert.equal(ageInMonths('2025-10-31', '2027-04-30'), 18);
  assert.equal(ageInMonths('2024-02-29', '2027-02-28'), 36);
  assert.equal(ageInMonths('2024-02-29', '2028-02-28'), 47);
});

test('no room takes a child on a date before the birth', () => {
  assert.deepEqual(groupsAt(ageInMonths('2027-03-15', '2027-03-14')), []);
});

test('any age equals the months counted day by day', () => {
  const monthEnd = fc
    .tuple(fc.integer({ min: 0, max: 120 }), fc.integer({ min: -3, max: 1 }))
    .map(([month, day]) => new Date(Date.UTC(2018, month, day)).toISOString().slice(0, 10));
  const birthDate = fc.oneof(
    monthEnd,
    fc.nat(4000).map((days) => addDays('2016-01-01', days)),
  );
  const nearWholeMonths = fc
    .tuple(fc.nat(60), fc.integer({ min: -2, max: 2 }))
    .map(([months, off]) => Math.max(Math.round(months * 30.44) + off, 0));
  holdsFor({ birthDate, days: fc.oneof(fc.nat(5000), nearWholeMonths) }, ({ birthDate, days }) => {
    assert.equal(ageInMonths(birthDate, addDays(birthDate, days)), monthsLived(birthDate, days));
  });
});

test('only a date that exists is a calendar date', () => {
  for (const date of ['2028-02-29', '2027-12-31']) assert.ok(isCalendarDate(date), date);
  for (const date of ['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-1', '2027-03-01T00:00']) {
    assert.ok(!isCalendarDate(date), date);
  }
});
