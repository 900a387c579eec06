import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInForm, signUpForm } from '../accountForms.js';
import { childForm } from '../familyForms.js';
import { checkForm } from '../fields.js';

const ACCOUNT = { full_name: 'Sample Parent', email: 'a@example.com', password: '12345678' };
const CONTACT = { name: 'Sample Contact', relation: 'Aunt', phone: '202-555-0100' };
const CHILD = { name: 'Sample Child', birth_date: '2025-01-15', emergency_contacts: [CONTACT] };

const signUp = (fields) => checkForm(signUpForm, { ...ACCOUNT, ...fields });
const child = (fields) => checkForm(childForm, { ...CHILD, ...fields }, { today: '2027-03-08' });
const withPhone = (phone) => child({ emergency_contacts: [{ ...CONTACT, phone }] });
const faultsOf = ({ errors = {} }) => Object.keys(errors);

test('a name may be one word, one character or of any script', () => {
  for (const full_name of ['李', 'Sukarno', 'Zoë O’Neill', 'محمد', 'x'.repeat(120)]) {
    assert.equal(signUp({ full_name }).values.full_name, full_name);
  }
});

test('a name that shows nothing is refused', () => {
  for (const full_name of [undefined, null, '', '   ', '\u00A0\u200B', '\u3164', '...']) {
    assert.match(signUp({ full_name }).errors.full_name, /Enter your full name/);
  }
});

test('a pasted name stays on one line', () => {
  assert.equal(signUp({ full_name: ' Sample\r\nParent\n' }).values.full_name, 'Sample Parent');
});

test('text that no database can keep is refused', () => {
  for (const allergies of ['nuts\0', 'nuts\uD83E']) {
    assert.deepEqual(faultsOf(child({ allergies })), ['allergies']);
  }
  assert.equal(child({ allergies: 'nuts 🥜\neggs' }).values.allergies, 'nuts 🥜\neggs');
});

test('a password has 8 to 128 characters, and keeps its spaces', () => {
  for (const password of [' 234567 ', 'x'.repeat(128), '🔑'.repeat(128)]) {
    assert.equal(signUp({ password }).values.password, password);
  }
  for (const password of ['', '1234567', 'x'.repeat(129), '🔑'.repeat(7)]) {
    assert.deepEqual(signUp({ password }).errors, { password: 'Use 8 to 128 characters.' });
  }
  const tooLong = { ...ACCOUNT, password: 'x'.repeat(129) };
  assert.deepEqual(faultsOf(checkForm(signInForm, tooLong)), ['password']);
});

test('a phone number is taken as people type it, and kept whole', () => {
  const typed = ['+44 20 7946 0958', '(202) 555-0100 x12', '202.555.0100', '1 202 555 0100 ext. 7'];
  for (const phone of [...typed, '\u202A+1 (202) 555‑0100\u202C']) {
    assert.equal(withPhone(phone).values.emergency_contacts[0].phone, phone);
  }
});

test('a phone number that cannot be dialled is refused by its field', () => {
  for (const phone of ['', '555-0100', 'ask at the desk', '+1 202']) {
    assert.deepEqual(faultsOf(withPhone(phone)), ['emergency_contacts[0].phone'], phone);
  }
});

test('a child may be born today, but not tomorrow or on a date that does not exist', () => {
  assert.deepEqual(faultsOf(child({ birth_date: '2027-03-08' })), []);
  assert.match(child({ birth_date: '2027-03-09' }).errors.birth_date, /future/);
  assert.match(child({ birth_date: '2025-02-29' }).errors.birth_date, /does not exist/);
  assert.match(child({ birth_date: '1925-02-01' }).errors.birth_date, /too long ago/);
});

test('a child has one to four emergency contacts', () => {
  const refused = [0, 1, 4, 5].map(
    (count) => 'errors' in child({ emergency_contacts: Array(count).fill(CONTACT) }),
  );
  assert.deepEqual(refused, [true, false, false, true]);
});
