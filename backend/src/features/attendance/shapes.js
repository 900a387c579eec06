import {
  date,
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
} from '../../platform/http/shapes.js';
import { stayFields } from '../bookings/shapes.js';
import { roomFields } from '../centers/shapes.js';
import { childShape, personShape } from '../children/shapes.js';
import { enrollmentShape } from '../enrollment/shapes.js';

/** A booking for staff: no price, card or QR token, and no medical text. */
export const stayShape = record({
  ...stayFields,
  parent_id: id,
  parent_name: text,
  present: { ...flag, description: 'Checked in, with no check-out recorded' },
  missing_check_out: { ...flag, description: 'Still present after closing' },
  minutes_early: { ...integer, description: 'How early a check-in would be now' },
  has_safety_card: flag,
  has_allergies: { ...orNull(flag), description: 'Null while there is no safety card' },
  photo_consent: flag,
  enrollment_id: orNull(id),
  enrollment_status: orNull(text),
});

export const todayShape = record({
  date,
  center: record({ id, name: text, verified: flag }),
  rooms: listOf(record({ id, name: text, age_group: text, capacity: integer, present: integer })),
  ...pageOf(stayShape).properties,
});

export const localTimeFields = {
  created_at: instant,
  date,
  time: { ...text, description: 'Center-local' },
};

export const handoverShape = record({
  kind: oneOf(['check_in', 'check_out']),
  person_name: text,
  staff_id: id,
  staff_name: text,
  scanned: flag,
  override_reason: orNull(text),
  id_checked: flag,
  ...localTimeFields,
});

export const safetyCardShape = record({
  booking: stayShape,
  child: { ...orNull(childShape), description: 'Null unless the child is expected today or here' },
  parent_name: text,
  pickup_persons: listOf(personShape),
  handovers: listOf(handoverShape),
});

export const revision = {
  ...text,
  maxLength: 100,
  description: 'Changes whenever the parent changes an answer',
};

export const staffEnrollmentShape = record({
  ...enrollmentShape.properties,
  child_name: text,
  parent_name: text,
  revision,
});

export const staffRoomShape = record({
  ...roomFields,
  over_by: { ...integer, description: 'The most by which paid bookings exceed the capacity' },
  days_over: listOf(record({ date, over_by: integer })),
});
