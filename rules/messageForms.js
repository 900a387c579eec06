import { object } from 'yup';
import { textField } from './fields.js';
import { LIMITS } from './limits.js';

export const messageForm = object({
  body: textField(LIMITS.noteLength).required('Write a message first.'),
});
