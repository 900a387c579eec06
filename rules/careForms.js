// The day of care: handovers, updates, photos and the staff's room edits.
import { boolean, number, object, string } from 'yup';
import { MINUTE_MS } from './calendar.js';
import { optionalText } from './fields.js';
import { LIMITS } from './limits.js';

export const LINK_MS = 15 * MINUTE_MS;
export const PHOTO_EDGE_PIXELS = 1600;
export const CENTER_PHOTOS = 12;

const REASON_LENGTH = 300;

export const PHOTO_REFUSALS = {
  too_large: `That photo is over ${LIMITS.uploadBytes / 2 ** 20} MB. Choose a smaller one.`,
  too_many_pixels: 'That photo has too many pixels. Choose a smaller copy.',
  heic: 'HEIC photos cannot be read. Save it as a JPEG and try again.',
  not_an_image: 'That file is not a photo. Choose a JPEG, PNG or WebP picture.',
  damaged_image: 'That photo is damaged and cannot be read. Choose another.',
};

export const UPDATE_TYPES = ['nap_start', 'nap_end', 'meal', 'diaper', 'activity', 'photo', 'note'];

export const updateForm = object({
  type: string()
    .required('Choose a kind of update.')
    .oneOf(UPDATE_TYPES, `The type must be one of: ${UPDATE_TYPES.join(', ')}.`),
  text: optionalText(LIMITS.noteLength).when('type', {
    is: 'note',
    then: (text) => text.required('Write the note.'),
  }),
});

const comparable = (name) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** Whether a name is the parent's or a pickup person's. */
export const mayCollect = (name, { parent_name, pickup_persons }) =>
  [parent_name, ...pickup_persons.map((person) => person.name)].some(
    (listed) => comparable(listed) === comparable(name),
  );

const overrideFields = {
  override_reason: optionalText(REASON_LENGTH).when('$needsOverride', {
    is: true,
    then: (reason) => reason.required('Give a reason for the override.'),
  }),
  // An override states that the ID was checked, so only a denial of it is refused.
  id_checked: boolean()
    .default(true)
    .when('override_reason', {
      is: Boolean,
      then: (checked) => checked.isTrue('Check their photo ID, then confirm it here.'),
    }),
};

/** Both take `needsOverride` as their context. */
export const checkInForm = object({
  dropped_off_by: optionalText(LIMITS.nameLength),
  ...overrideFields,
});

export const checkOutForm = object({
  collected_by: optionalText(LIMITS.nameLength).required('Say who is collecting the child.'),
  ...overrideFields,
});

// Only a whole answer that plainly says "none" goes unflagged. Anything more is for staff to read.
const NO_ALLERGY = /^(no|none|none known|n\/a|no (known )?allergies)?\.?$/i;

export const namesAllergy = (allergies) => !NO_ALLERGY.test(allergies.trim());

const wholeNumber = (min, max, rule) =>
  number().typeError(rule).nonNullable(rule).integer(rule).min(min, rule).max(max, rule);

const price = wholeNumber(
  1,
  LIMITS.priceCents,
  `Enter a price from 0.01 to ${LIMITS.priceCents / 100}, like 15.00.`,
);

/** Every field may be left out, which leaves it as it is. */
export const roomForm = object({
  capacity: wholeNumber(0, LIMITS.capacity, `Enter a whole number from 0 to ${LIMITS.capacity}.`),
  price_hour_cents: price,
  price_day_cents: price,
});
