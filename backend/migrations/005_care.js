import { randomBytes } from 'node:crypto';

const PARTIAL_INDEXES = [
  'bookings_present ON bookings (center_id) WHERE checked_in_at IS NOT NULL AND checked_out_at IS NULL',
  "media_of_centers ON media (center_id, created_at) WHERE kind = 'center'",
  'media_by_discard ON media (discard_at) WHERE discard_at IS NOT NULL',
  'care_updates_by_media ON care_updates (media_key) WHERE media_key IS NOT NULL',
];

// Deleting a child's row deletes everything here that is about the child.
const childColumn = (t) => t.uuid('child_id').references('children.id').onDelete('CASCADE').index();

export async function up(knex) {
  await knex.schema.createTable('handovers', (t) => {
    t.uuid('booking_id').notNullable().references('bookings.id');
    t.enu('kind', ['check_in', 'check_out']).notNullable();
    childColumn(t).notNullable();
    t.uuid('staff_id').notNullable().references('profiles.id');
    // Who brought or collected the child.
    t.text('person_name').notNullable();
    t.boolean('scanned').notNullable();
    t.text('override_reason');
    t.boolean('id_checked').notNullable();
    t.bigInteger('created_at').notNullable();
    t.primary(['booking_id', 'kind']);
  });

  await knex.schema.createTable('media', (t) => {
    t.uuid('key').primary();
    t.enu('kind', ['care', 'child', 'center']).notNullable();
    t.uuid('booking_id').references('bookings.id');
    childColumn(t);
    t.uuid('center_id').references('centers.id');
    // When a photo of care that no update shows is given up.
    t.bigInteger('discard_at');
    t.bigInteger('created_at').notNullable();
  });

  // Every file that may be on disk. Its row is made before the file and outlives its media row,
  // so an index finds the files to remove, after a cascade or a crash alike.
  await knex.schema.createTable('media_files', (t) => {
    t.uuid('key').primary();
    t.uuid('owner_key').references('media.key').onDelete('SET NULL');
    // Until then its upload may still be running.
    t.bigInteger('keep_until').notNullable();
    t.index(['owner_key', 'keep_until']);
  });

  await knex.schema.createTable('care_updates', (t) => {
    t.uuid('id').primary();
    t.uuid('booking_id').notNullable().references('bookings.id');
    // 1, 2, 3 within a booking, since two updates can share a millisecond.
    t.integer('position').notNullable();
    childColumn(t).notNullable();
    t.uuid('staff_id').notNullable().references('profiles.id');
    t.enu('type', [
      'nap_start',
      'nap_end',
      'meal',
      'diaper',
      'activity',
      'photo',
      'note',
    ]).notNullable();
    t.text('text');
    t.uuid('media_key').references('media.key').onDelete('CASCADE');
    t.text('idempotency_key');
    t.bigInteger('created_at').notNullable();
    t.unique(['booking_id', 'position']);
    t.unique(['booking_id', 'idempotency_key']);
  });

  // In the database, so that a link signed by one server process opens on any other.
  await knex.schema.createTable('link_secret', (t) => t.text('secret').primary());
  await knex('link_secret').insert({ secret: randomBytes(32).toString('base64url') });

  for (const index of PARTIAL_INDEXES) await knex.raw(`CREATE INDEX ${index}`);
}

export async function down(knex) {
  await knex.raw('DROP INDEX bookings_present');
  for (const name of ['link_secret', 'care_updates', 'media_files', 'media', 'handovers']) {
    await knex.schema.dropTable(name);
  }
}
