// The payment gateway's interface. An outcome is `{status: approved | declined | pending, reason}`.
//
//   charge({ref, token, currency, lines})    An outcome. At most one charge is made for a `ref`.
//                                            A line is `{booking_id, price_cents}`.
//   lookUp(ref)                              An outcome, or null if the charge never arrived.
//   abandon(ref)                             Makes sure that a charge which has not arrived never
//                                            succeeds, and gives the outcome that stands.
//   refund({ref, booking_id, amount_cents})  At most one refund is made for a line.
//   describeCard(token)                      The `{brand, last4}` of the card behind a token.
//   ledger()                                 The gateway's own record, an entry a line.
//
// A call that throws has an unknown result.
import pTimeout from 'p-timeout';
import { createTestGateway } from './testGateway.js';

/** Under the app's 15 seconds, so that a hung gateway reads as "pending" and not as a time-out. */
export const GATEWAY_TIMEOUT_MS = 10_000;

const GATEWAYS = { test: createTestGateway };

export function requireGatewayChoice({ isProduction, paymentGateway }) {
  if (isProduction && !paymentGateway) {
    throw new Error(
      'No money moves on the test gateway. To serve with it in production, set PAYMENT_GATEWAY=test.',
    );
  }
}

export function openGateway({ config, db, clock }) {
  const name = config.paymentGateway ?? 'test';
  if (!Object.hasOwn(GATEWAYS, name)) {
    throw new Error(`PAYMENT_GATEWAY must be one of: ${Object.keys(GATEWAYS).join(', ')}.`);
  }
  const gateway = GATEWAYS[name]({ config, db, clock });
  const timed = (method) => (argument) =>
    pTimeout(gateway[method](argument), { milliseconds: GATEWAY_TIMEOUT_MS });
  return {
    ...gateway,
    charge: timed('charge'),
    lookUp: timed('lookUp'),
    abandon: timed('abandon'),
    refund: timed('refund'),
    describeCard: timed('describeCard'),
  };
}
