import { CONSENTS } from '#rules/familyForms';
import { flag, id, listOf, oneOf, orNull, record, text } from '../../platform/http/shapes.js';
import { personShape } from '../children/shapes.js';

export const enrollmentShape = record({
  id,
  child_id: id,
  center_id: id,
  pickup_persons: listOf(personShape),
  consents: record(Object.fromEntries(CONSENTS.map((name) => [name, orNull(flag)]))),
  signed_name: text,
  status: oneOf(['draft', 'submitted', 'accepted']),
});
