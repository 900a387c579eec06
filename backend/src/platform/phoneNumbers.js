// What package.json gives Node in place of rules/phoneNumbers.js. The library's ninety files are a
// tenth of the server's start, so they are loaded when the first number is checked.
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const isPossiblePhoneNumber = (text, country) =>
  require('libphonenumber-js/min').isPossiblePhoneNumber(text, country);
