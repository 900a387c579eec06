import { dateParts, daysInMonth } from './calendar.js';

/** The age groups from youngest, with the months that a room takes unless it names its own. */
export const AGE_GROUPS = {
  infant: { label: 'Infant', min_months: 0, max_months: 12 },
  toddler: { label: 'Toddler', min_months: 12, max_months: 36 },
  preschool: { label: 'Preschool', min_months: 36, max_months: 60 },
  school: { label: 'School age', min_months: 60, max_months: 156 },
};

/** Completed months on a date. Where a month lacks the birth day, its last day counts. */
export function ageInMonths(birthDate, date) {
  const [birthYear, birthMonth, birthDay] = dateParts(birthDate);
  const [year, month, day] = dateParts(date);
  const months = (year - birthYear) * 12 + month - birthMonth;
  return day >= Math.min(birthDay, daysInMonth(year, month)) ? months : months - 1;
}

export const roomTakesAge = (room, months) => room.min_months <= months && months < room.max_months;
