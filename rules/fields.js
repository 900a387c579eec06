// The kinds of field that people type. Forms and the server check them with the same code.
import { string, ValidationError } from 'yup';
import { isPossiblePhoneNumber } from '#rules/phoneNumbers';
import { LIMITS } from './limits.js';

// No keyboard types these. PostgreSQL cannot store NUL, nor either engine half a surrogate pair.
const CONTROL_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
// Hangul's fillers count as letters but draw nothing.
const VISIBLE_CHARACTER = /(?![\u115F\u1160\u3164\uFFA0])[\p{L}\p{N}]/u;

export const textField = (maxLength) =>
  string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .test('printable', 'Remove the hidden control character.', (text) => {
      return !CONTROL_CHARACTER.test(text ?? '');
    });

export const optionalText = (maxLength) =>
  textField(maxLength)
    .nullable()
    .transform((text) => text ?? '')
    .default('');

export const nameField = (missing) =>
  textField(LIMITS.nameLength)
    .transform((name) => name?.replace(/[\t\n\r]+/g, ' '))
    .required(missing)
    .matches(VISIBLE_CHARACTER, missing);

export const emailField = () =>
  textField(LIMITS.emailLength)
    .lowercase()
    .required('Enter your e-mail address.')
    .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      message: 'Enter an e-mail address like name@example.com.',
      excludeEmptyString: true,
    });

const PASSWORD_RULE = `Use ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`;

// Counted as people count, with an emoji as one character.
const passwordOf = (min, missing) =>
  string()
    .required(missing)
    .test({
      name: 'length',
      message: PASSWORD_RULE,
      params: { min, max: LIMITS.passwordMax },
      test(password) {
        const { length } = [...(password ?? '')];
        return length === 0 || (length >= min && length <= LIMITS.passwordMax);
      },
    });

export const newPasswordField = () => passwordOf(LIMITS.passwordMin, PASSWORD_RULE);

export const passwordField = () => passwordOf(1, 'Enter your password.');

/** A number is only checked, never rewritten, so that its extension and spacing are kept. */
export const phoneField = () =>
  textField(LIMITS.phoneLength)
    .required('Enter a phone number.')
    .test(
      'dialable',
      'Include the area code, or + and the country code.',
      // Numbers pasted from a contacts app come wrapped in invisible direction marks.
      (phone) => !phone || isPossiblePhoneNumber(phone.replace(/\p{Cf}/gu, ''), 'US'),
    );

/**
 * Checks values against a form.
 *
 * @returns `{values}` cleaned, or `{errors}` by field path, such as `emergency_contacts[0].phone`.
 */
export function checkForm(form, values, context) {
  try {
    return {
      values: form.validateSync(values, { abortEarly: false, stripUnknown: true, context }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = {};
    for (const { path, message } of error.inner) errors[path] ??= message;
    return { errors };
  }
}
