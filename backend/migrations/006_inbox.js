const PARTIAL_INDEXES = [
  'INDEX messages_unread_by_center ON messages (center_id, parent_id) WHERE read_at IS NULL AND from_parent',
  'INDEX messages_unread_by_parent ON messages (parent_id, center_id) WHERE read_at IS NULL AND NOT from_parent',
  'UNIQUE INDEX messages_by_request ON messages (sender_id, idempotency_key) WHERE idempotency_key IS NOT NULL',
  'INDEX notifications_unsent ON notifications (due_at) WHERE NOT sent',
  'INDEX notifications_by_message ON notifications (message_seq) WHERE message_seq IS NOT NULL',
  'INDEX profiles_by_push_token ON profiles (push_token) WHERE push_token IS NOT NULL',
  'INDEX profiles_by_employer ON profiles (center_id) WHERE center_id IS NOT NULL',
  'INDEX profiles_to_purge ON profiles (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL AND email IS NOT NULL',
];

export async function up(knex) {
  await knex.schema.createTable('messages', (t) => {
    // The order of writing, which timestamps cannot give within a millisecond.
    t.bigIncrements('seq');
    t.uuid('id').notNullable().unique();
    t.uuid('center_id').notNullable().references('centers.id');
    t.uuid('parent_id').notNullable().references('profiles.id');
    t.uuid('sender_id').notNullable().references('profiles.id');
    t.boolean('from_parent').notNullable();
    t.text('body').notNullable();
    t.text('idempotency_key');
    t.bigInteger('created_at').notNullable();
    t.bigInteger('read_at');
    t.index(['parent_id', 'center_id', 'seq']);
  });

  // Lets an inbox be paged without reading its messages.
  await knex.schema.createTable('threads', (t) => {
    t.uuid('parent_id').notNullable().references('profiles.id');
    t.uuid('center_id').notNullable().references('centers.id');
    t.bigInteger('last_seq').notNullable();
    t.primary(['parent_id', 'center_id']);
    t.index(['center_id', 'last_seq']);
  });

  // A profile with no row wants everything.
  await knex.schema.createTable('notif_prefs', (t) => {
    t.uuid('profile_id').primary().references('profiles.id');
    for (const kind of ['booking_reminder', 'checkin_reminder', 'care_updates', 'messages']) {
      t.boolean(kind).notNullable().defaultTo(true);
    }
  });

  await knex.schema.createTable('notifications', (t) => {
    t.bigIncrements('id');
    t.uuid('profile_id').notNullable().references('profiles.id');
    t.text('kind').notNullable();
    t.uuid('booking_id').references('bookings.id');
    t.bigInteger('message_seq').references('messages.seq').onDelete('CASCADE');
    t.bigInteger('due_at').notNullable();
    // Follows the preference until the notice is due, and then stays as it was.
    t.boolean('wanted').notNullable();
    t.boolean('sent').notNullable();
    t.boolean('seen').notNullable().defaultTo(false);
    t.index(['profile_id', 'due_at', 'id']);
  });

  for (const index of PARTIAL_INDEXES) await knex.raw(`CREATE ${index}`);
}

export async function down(knex) {
  for (const name of ['notifications', 'notif_prefs', 'threads', 'messages']) {
    await knex.schema.dropTable(name);
  }
  for (const name of ['profiles_by_push_token', 'profiles_by_employer', 'profiles_to_purge']) {
    await knex.raw(`DROP INDEX ${name}`);
  }
}
