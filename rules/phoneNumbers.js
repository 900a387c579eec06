// The server has a twin of this, which loads the library later: see `imports` in package.json.
export { isPossiblePhoneNumber } from 'libphonenumber-js/min';
