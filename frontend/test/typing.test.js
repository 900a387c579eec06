import { maskDate, maskPhone } from '../src/common/utils/masks';
import { maskCardNumber, maskExpiry, tokenizeCard } from '../src/features/payments/cards';

const keyByKey = (mask, text) => [...text].reduce((typed, key) => mask(typed + key), '');

test.each([
  [maskPhone, '2025550100', '(202) 555-0100'],
  [maskPhone, '(202) 555-0100 x12', '(202) 555-0100 x12'],
  [maskPhone, '+44 20 7946 0958', '+44 20 7946 0958'],
  [maskPhone, '1-202-555-0100', '1-202-555-0100'],
  [maskDate, '03152025', '03/15/2025'],
  [maskDate, '3/5/2025', '03/05/2025'],
  [maskCardNumber, '378282246310005', '3782 822463 10005'],
  [maskExpiry, '329', '03/29'],
  [maskExpiry, '1/29', '01/29'],
])('%p gives the same for %s, typed or pasted', (mask, text, shown) => {
  expect([keyByKey(mask, text), mask(text)]).toEqual([shown, shown]);
});

test('an autofilled expiry keeps its year', () => {
  expect(maskExpiry('03/2029')).toBe('03/29');
});

test('a card becomes a token, a brand and four digits, and nothing more', () => {
  const card = { number: '4000 0000 0000 0002', expiry: '12/39', code: '123', save: false };
  expect(tokenizeCard(card)).toEqual({
    values: {
      payment_token: 'tok_test_decline',
      card: { brand: 'Visa', last4: '0002' },
      save: false,
    },
  });
  expect(tokenizeCard({ ...card, expiry: '13/39', code: '12' }).errors).toEqual({
    expiry: 'The month must be 01 to 12.',
    code: 'Enter the 3 digits.',
  });
});
