export async function up(knex) {
  await knex.schema.createTable('gateway_charges', (t) => {
    t.text('ref').primary();
    t.enu('status', ['approved', 'declined']).notNullable();
    t.text('reason');
    t.json('lines').notNullable();
    t.text('currency');
    t.bigInteger('settles_at').notNullable();
    t.bigInteger('created_at').notNullable();
  });

  await knex.schema.createTable('gateway_refunds', (t) => {
    t.text('ref').notNullable().references('gateway_charges.ref');
    t.uuid('booking_id').notNullable();
    t.integer('amount_cents').notNullable();
    t.bigInteger('created_at').notNullable();
    t.primary(['ref', 'booking_id']);
  });

  await knex.schema.createTable('outbox', (t) => {
    t.bigIncrements('id');
    t.text('method').notNullable();
    t.json('args').notNullable();
    t.bigInteger('created_at').notNullable();
  });

  // Where @socket.io/postgres-adapter puts an event that is too large for NOTIFY.
  if (knex.client.dialect === 'postgresql') {
    await knex.schema.createTable('socket_io_attachments', (t) => {
      t.bigIncrements('id');
      t.timestamp('created_at').defaultTo(knex.fn.now());
      t.binary('payload');
    });
  }
}

export async function down(knex) {
  for (const name of ['socket_io_attachments', 'outbox', 'gateway_refunds', 'gateway_charges']) {
    await knex.schema.dropTableIfExists(name);
  }
}
