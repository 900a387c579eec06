// Another process reads the system's clock, so a test that starts one must live in the present.
import { addDays, utcDateOf } from '#rules/calendar';

export const inDays = (days) => addDays(utcDateOf(Date.now()), days);

export const TODDLER_TODAY = { birth_date: inDays(-540) };
export const NEXT_WEEK = { date: inDays(7) };
