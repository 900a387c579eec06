import { array, boolean, number, object, string } from 'yup';
import { ageInMonths } from './age.js';
import { isCalendarDate } from './calendar.js';
import { nameField, optionalText, phoneField, textField } from './fields.js';
import { LIMITS } from './limits.js';

const OLDEST_MONTHS = 25 * 12;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const NO_SUCH_DATE = 'That date does not exist. Check the month, day and year.';

const person = object({
  name: nameField('Enter their name.'),
  relation: nameField('Say how they know the child.'),
  phone: phoneField(),
});

function birthDateProblem(date, today) {
  if (!isCalendarDate(date)) return NO_SUCH_DATE;
  if (date > today) return 'A birth date cannot be in the future.';
  return ageInMonths(date, today) > OLDEST_MONTHS ? 'That is too long ago. Check the year.' : null;
}

const CONTACTS_RULE = `Give ${LIMITS.contactsMin} to ${LIMITS.contactsMax} emergency contacts.`;

/** Takes `today` as its context. */
export const childForm = object({
  name: nameField('Enter your child’s name.'),
  birth_date: string()
    .required('Enter the birth date.')
    .max(DATE_LENGTH, NO_SUCH_DATE)
    .test('born', (date, { options, createError }) => {
      const message = date && birthDateProblem(date, options.context.today);
      return message ? createError({ message }) : true;
    }),
  allergies: optionalText(LIMITS.noteLength),
  medications: optionalText(LIMITS.noteLength),
  conditions: optionalText(LIMITS.noteLength),
  doctor: optionalText(LIMITS.noteLength),
  emergency_contacts: array(person)
    .required(CONTACTS_RULE)
    .min(LIMITS.contactsMin, CONTACTS_RULE)
    .max(LIMITS.contactsMax, CONTACTS_RULE),
});

export const CONSENTS = ['emergency_treatment', 'photos', 'outings'];

const consentsOf = (answer) => object(Object.fromEntries(CONSENTS.map((name) => [name, answer])));

const pickupList = (entry) =>
  array(entry)
    .max(LIMITS.pickupPersons, `Name at most ${LIMITS.pickupPersons} pickup persons.`)
    .default([]);

export const enrollmentForm = object({
  pickup_persons: pickupList(person),
  consents: consentsOf(boolean().required('Choose Yes or No.')),
  signed_name: nameField('Type your full name to sign.'),
});

/** A draft keeps whatever has been typed so far. */
export const enrollmentDraftForm = object({
  pickup_persons: pickupList(
    object({
      name: optionalText(LIMITS.nameLength),
      relation: optionalText(LIMITS.nameLength),
      phone: optionalText(LIMITS.phoneLength),
    }),
  ),
  consents: consentsOf(boolean().nullable().default(null)),
  signed_name: optionalText(LIMITS.nameLength),
});

export const savedPlaceForm = object({
  label: textField(40).required('Name this place.'),
  lat: number().required().min(-90).max(90),
  lng: number().required().min(-180).max(180),
});
