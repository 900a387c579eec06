import { insertSql, table } from '../../platform/database/index.js';

const INSERT_PAYMENT = insertSql('payments', [
  ...['ref', 'checkout_id', 'parent_id', 'center_id', 'status', 'brand', 'last4'],
  ...['token_to_save', 'answer_due_at', 'created_at'],
]);

const ATTACH_PAYMENT = 'UPDATE bookings SET payment_ref = :ref WHERE id = :id';

/** Stores a payment as the latest attempt for these bookings, as the transaction commits. */
export function insertPayment(db, payment, bookings) {
  db.runLast(INSERT_PAYMENT, payment);
  for (const { id } of bookings) db.runLast(ATTACH_PAYMENT, { id, ref: payment.ref });
}

export const findPayment = (db, ref) => db.get('SELECT * FROM payments WHERE ref = :ref', { ref });

export const updatePayment = (db, ref, changes) =>
  db.run(table('payments').where({ ref }).update(changes));

const PENDING = "SELECT * FROM payments WHERE status = 'pending'";

export const findPendingPayments = (db) => db.all(`${PENDING} ORDER BY created_at`);

export const findPendingPaymentsOf = (db, parent_id) =>
  db.all(`${PENDING} AND parent_id = :parent_id ORDER BY created_at`, { parent_id });

/** A live booking of the same room or child that was made after a hold had run out. */
export const findSuccessor = (db, hold) =>
  db.get(
    `SELECT id FROM bookings
     WHERE lapses_at IS NOT NULL AND COALESCE(confirmed_at, created_at) >= :hold_expires_at
       AND ((center_id = :center_id AND date = :date AND room_id = :room_id)
         OR (parent_id = :parent_id AND child_id = :child_id))
     LIMIT 1`,
    hold,
  );

export const findRefundsDue = (db, now, limit) =>
  db.all(`SELECT * FROM bookings WHERE refund_due_at <= :now ORDER BY refund_due_at LIMIT :limit`, {
    now,
    limit,
  });

/** Sets the next try of a refund, or null once it is made. Resolves to whether it was still owed. */
export const rescheduleRefund = (db, id, refund_due_at) =>
  db.run(table('bookings').where({ id }).whereNotNull('refund_due_at').update({ refund_due_at }));

export const findMethods = (db, matching) =>
  db.all(table('payment_methods').where(matching).orderBy('created_at', 'desc'));

export const upsertMethod = (db, method) =>
  db.run(
    table('payment_methods')
      .insert(method)
      .onConflict(['parent_id', 'token', 'brand', 'last4'])
      .merge(['created_at']),
  );

export const deleteMethod = (db, parent_id, id) =>
  db.run(table('payment_methods').where({ parent_id, id }).delete());
