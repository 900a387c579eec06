import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, daysBetween, utcDateOf, weekdayOf, WEEKDAYS } from '../calendar.js';

test('every date from 1900 to 2999 has the day count and the weekday that Date gives it', () => {
  for (let at = Date.UTC(1900, 0, 1); at < Date.UTC(3000, 0, 1); at += DAY_MS) {
    const date = utcDateOf(at);
    assert.equal(daysBetween('1970-01-01', date), at / DAY_MS, date);
    assert.equal(weekdayOf(date), WEEKDAYS[new Date(at).getUTCDay()], date);
  }
});
