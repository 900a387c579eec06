export async function up(knex) {
  await knex.schema.createTable('profiles', (t) => {
    t.uuid('id').primary();
    t.enu('role', ['parent', 'staff']).notNullable();
    t.text('full_name').notNullable();
    // Both are null once an account is closed. The row stays for the records that name it.
    t.text('email').unique();
    t.text('password_hash');
    t.uuid('center_id').references('centers.id');
    t.text('push_token');
    t.bigInteger('deletion_requested_at');
    t.bigInteger('created_at').notNullable();
  });

  await knex.schema.createTable('sessions', (t) => {
    t.text('token_hash').primary();
    t.uuid('profile_id').notNullable().references('profiles.id').index();
    t.bigInteger('expires_at').notNullable().index();
  });

  await knex.schema.createTable('invites', (t) => {
    t.text('code_hash').primary();
    t.uuid('center_id').notNullable().references('centers.id');
    t.bigInteger('expires_at').notNullable();
  });

  await knex.schema.createTable('saved_places', (t) => {
    t.uuid('id').primary();
    t.uuid('parent_id').notNullable().references('profiles.id');
    t.text('label').notNullable();
    t.double('lat').notNullable();
    t.double('lng').notNullable();
    t.unique(['parent_id', 'label']);
  });

  await knex.schema.createTable('children', (t) => {
    t.uuid('id').primary();
    t.uuid('parent_id').notNullable().references('profiles.id').index();
    t.text('name').notNullable();
    t.text('birth_date').notNullable();
    t.text('allergies').notNullable();
    t.text('medications').notNullable();
    t.text('conditions').notNullable();
    t.text('doctor').notNullable();
    t.text('photo_key');
    t.bigInteger('created_at').notNullable();
  });

  await knex.schema.createTable('emergency_contacts', (t) => {
    t.uuid('id').primary();
    t.uuid('child_id').notNullable().references('children.id').onDelete('CASCADE').index();
    t.integer('position').notNullable();
    t.text('name').notNullable();
    t.text('relation').notNullable();
    t.text('phone').notNullable();
  });

  await knex.schema.createTable('enrollments', (t) => {
    t.uuid('id').primary();
    t.uuid('child_id').notNullable().references('children.id').onDelete('CASCADE');
    t.uuid('center_id').notNullable().references('centers.id');
    t.json('pickup_persons').notNullable();
    t.json('consents').notNullable();
    t.text('signed_name').notNullable();
    t.enu('status', ['draft', 'submitted', 'accepted']).notNullable();
    t.bigInteger('updated_at').notNullable();
    t.unique(['child_id', 'center_id']);
  });
}

export async function down(knex) {
  const tables = ['enrollments', 'emergency_contacts', 'children', 'saved_places', 'invites'];
  for (const name of [...tables, 'sessions', 'profiles']) await knex.schema.dropTable(name);
}
