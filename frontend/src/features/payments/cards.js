// A card's number and security code go no further than this file, which makes a token of them.
import cardValidator from 'card-validator';
import { testTokenFor } from '#rules/testCards';
import { masked } from '../../common/utils/masks';

const LONGEST_NUMBER = 19;

const digitsOf = (text) => text.replace(/\D/g, '');

export const BLANK_CARD = { number: '', expiry: '', code: '', save: false };

export const cardName = ({ brand, last4 }) => (last4 ? `${brand} ending ${last4}` : brand);

/** Groups the digits as that brand prints them. */
export function maskCardNumber(text) {
  const gaps = cardValidator.number(digitsOf(text)).card?.gaps ?? [4, 8, 12];
  const pattern = Array.from({ length: LONGEST_NUMBER }, (_, at) =>
    gaps.includes(at) ? ' #' : '#',
  );
  return masked(text, pattern.join(''));
}

/** Also takes '3/29' and an autofilled '03/2029'. */
export const maskExpiry = (text) =>
  masked(text.replace(/^(\d(?=\s*\/)|[2-9])/, '0$1').replace(/\/\s*20(\d\d)$/, '/$1'), '##/##');

function expiryProblem(expiry) {
  const [, month] = /^(\d\d)\/\d\d$/.exec(expiry) ?? [];
  if (!month) return 'Enter the expiry as MM/YY.';
  if (!cardValidator.expirationMonth(month).isValid) return 'The month must be 01 to 12.';
  return cardValidator.expirationDate(expiry).isValid
    ? null
    : 'This card has expired, or the year is mistyped.';
}

/** Gives `{errors}` by field, or `{values}`: what the server is told of the card. */
export function tokenizeCard({ number, expiry, code, save }) {
  const digits = digitsOf(number);
  const { isValid, card } = cardValidator.number(digits);
  const codeSize = card?.code.size ?? 3;
  const problems = Object.entries({
    number:
      !isValid &&
      (digits ? 'That is not a valid card number. Check each digit.' : 'Enter the card number.'),
    expiry: expiryProblem(expiry),
    code: !cardValidator.cvv(code, codeSize).isValid && `Enter the ${codeSize} digits.`,
  }).filter(([, problem]) => problem);
  if (problems.length > 0) return { errors: Object.fromEntries(problems) };
  return {
    values: {
      payment_token: testTokenFor(digits),
      card: { brand: card.niceType, last4: digits.slice(-4) },
      save,
    },
  };
}
