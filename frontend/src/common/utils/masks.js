import { formatWithMask } from 'react-native-mask-input';

const toMask = (pattern) => [...pattern].map((mark) => (mark === '#' ? /\d/ : mark));

/** Lays typed digits out on a pattern such as '##/##'. */
export const masked = (text, pattern) =>
  formatWithMask({ text: text.replace(/\D/g, ''), mask: toMask(pattern) }).masked;

/** Only what can still become a ten-digit US number is shaped. Anything else stays as typed. */
export function maskPhone(text) {
  const digits = text.replace(/\D/g, '');
  const isPlainUs = /^[\d() .-]*$/.test(text) && /^[2-9]\d{0,9}$/.test(digits);
  // A space after the last digit is the start of an extension.
  const startsExtension = digits.length === 10 && text.endsWith(' ');
  return isPlainUs && !startsExtension ? masked(text, '(###) ###-####') : text;
}

/** Takes '3/5/2025' and a pasted '2025-03-05' as well as '03052025'. */
export function maskDate(text) {
  const monthFirst = text.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$2/$3/$1');
  return masked(monthFirst.replace(/\b\d(?=\D)/g, '0$&'), '##/##/####');
}
