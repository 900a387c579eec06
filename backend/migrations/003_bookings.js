const PARTIAL_INDEXES = [
  // Counting spots reads this index alone, and it holds no history.
  'INDEX bookings_live_by_center ON bookings (center_id, date, lapses_at, room_id, start_time, end_time) WHERE lapses_at IS NOT NULL',
  'INDEX bookings_live_by_parent ON bookings (parent_id, lapses_at) WHERE lapses_at IS NOT NULL',
  'INDEX bookings_by_lapse ON bookings (lapses_at) WHERE lapses_at IS NOT NULL',
  'INDEX bookings_by_request ON bookings (parent_id, idempotency_key) WHERE idempotency_key IS NOT NULL',
  'INDEX bookings_by_refund_due ON bookings (refund_due_at) WHERE refund_due_at IS NOT NULL',
  'UNIQUE INDEX bookings_by_qr_token ON bookings (qr_token) WHERE qr_token IS NOT NULL',
  "INDEX payments_pending ON payments (parent_id) WHERE status = 'pending'",
];

export async function up(knex) {
  // One attempt to pay for the bookings of a checkout.
  await knex.schema.createTable('payments', (t) => {
    t.text('ref').primary();
    t.uuid('checkout_id').notNullable();
    t.uuid('parent_id').notNullable().references('profiles.id');
    t.uuid('center_id').notNullable().references('centers.id');
    t.enu('status', ['pending', 'approved', 'declined']).notNullable();
    t.text('reason');
    t.text('brand').notNullable();
    t.text('last4').notNullable();
    // Kept only until the outcome is known, and only if the parent asked to save the card.
    t.text('token_to_save');
    // Until then the call to the gateway may still be on its way.
    t.bigInteger('answer_due_at').notNullable();
    t.bigInteger('created_at').notNullable();
  });

  await knex.schema.createTable('payment_methods', (t) => {
    t.uuid('id').primary();
    t.uuid('parent_id').notNullable().references('profiles.id');
    t.text('token').notNullable();
    t.text('brand').notNullable();
    t.text('last4').notNullable();
    t.bigInteger('created_at').notNullable();
    t.unique(['parent_id', 'token', 'brand', 'last4']);
  });

  await knex.schema.createTable('bookings', (t) => {
    t.uuid('id').primary();
    t.uuid('checkout_id').notNullable().index();
    t.uuid('parent_id').notNullable().references('profiles.id');
    // A booking outlives its child's data as a payment record.
    t.uuid('child_id').references('children.id').onDelete('SET NULL').index();
    t.uuid('center_id').notNullable().references('centers.id');
    t.uuid('room_id').notNullable().references('rooms.id');
    t.text('date').notNullable();
    t.text('start_time').notNullable();
    t.text('end_time').notNullable();
    t.bigInteger('starts_at').notNullable();
    t.bigInteger('ends_at').notNullable();
    t.boolean('full_day').notNullable();
    // The terms, frozen by the hold.
    t.integer('price_cents').notNullable();
    t.integer('price_hour_cents').notNullable();
    t.integer('price_day_cents').notNullable();
    t.text('currency').notNullable();
    t.integer('cancel_hours').notNullable();
    t.enu('status', [
      'pending_payment',
      'confirmed',
      'checked_in',
      'completed',
      'cancelled',
      'no_show',
    ]).notNullable();
    // When the status runs out by itself; null once it is final. Live means `lapses_at > now`.
    t.bigInteger('lapses_at');
    t.bigInteger('hold_expires_at').notNullable();
    t.text('idempotency_key');
    t.text('request_hash');
    t.text('payment_ref').references('payments.ref');
    t.bigInteger('paid_at');
    t.bigInteger('confirmed_at');
    t.text('qr_token');
    t.bigInteger('checked_in_at');
    // The center's closing on the day, set at check-in.
    t.bigInteger('closes_at');
    t.bigInteger('checked_out_at');
    t.text('cancel_reason');
    t.integer('refund_cents');
    // The next try of a refund that is owed; null once the gateway has made it.
    t.bigInteger('refund_due_at');
    t.bigInteger('created_at').notNullable();
    t.index(['parent_id', 'starts_at', 'id']);
    t.index(['center_id', 'date']);
  });
  for (const index of PARTIAL_INDEXES) await knex.raw(`CREATE ${index}`);
}

export async function down(knex) {
  await knex.schema.dropTable('bookings').dropTable('payment_methods').dropTable('payments');
}
