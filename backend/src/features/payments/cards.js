import { LIMITS } from '#rules/limits';
import { found, invalid, refused, unavailable } from '../../platform/errors.js';
import { findMethods } from './queries.js';

const describeCard = ({ gateway, log }, token) =>
  gateway.describeCard(token).catch((err) => {
    log.warn({ err }, 'no answer from the gateway');
    throw unavailable('Payments are not available right now. You were not charged. Try again.');
  });

async function requireRoomToSave(db, parent_id, card) {
  const isOther = (method) => ['token', 'brand', 'last4'].some((key) => method[key] !== card[key]);
  if ((await findMethods(db, { parent_id })).filter(isOther).length >= LIMITS.savedCards) {
    throw refused(
      'too_many_cards',
      `You can save ${LIMITS.savedCards} cards. Remove one, or pay without saving this one.`,
    );
  }
}

/** The `{token, brand, last4, save}` that a request to pay names. */
export async function cardFor(ctx, parent_id, request) {
  const { db } = ctx;
  const { payment_token: token, payment_method_id, save } = request;
  if (Boolean(token) === Boolean(payment_method_id)) {
    throw invalid({ payment_token: 'Give either a payment_token or a payment_method_id.' });
  }
  if (payment_method_id) {
    const [method] = await findMethods(db, { parent_id, id: payment_method_id });
    return found(method, 'saved card');
  }
  const { brand, last4 } = request.card ?? (await describeCard(ctx, token));
  const card = { token, brand, last4, save };
  if (save) await requireRoomToSave(db, parent_id, card);
  return card;
}
