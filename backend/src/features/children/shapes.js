import { date, id, listOf, orNull, record, text } from '../../platform/http/shapes.js';

export const personShape = record({ name: text, relation: text, phone: text });

export const childShape = record({
  id,
  parent_id: id,
  name: text,
  birth_date: { ...date, description: 'A calendar date' },
  allergies: text,
  medications: text,
  conditions: text,
  doctor: text,
  photo_key: orNull(text),
  emergency_contacts: listOf(personShape),
});
