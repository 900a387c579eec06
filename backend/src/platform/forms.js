import { checkForm } from '#rules/fields';
import { invalid } from './errors.js';

/** The cleaned values of a form from rules/, or a 400 in the words that the app's form shows. */
export function readForm(form, input, context) {
  const { values, errors } = checkForm(form, input, context);
  if (errors) throw invalid(errors);
  return values;
}
