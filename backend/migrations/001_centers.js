// In every table an instant is a bigint of milliseconds, and a date or a time is center-local
// text, so that both engines store and compare them alike.

// Whoever changes a center or its rooms, the center gets a new revision. It is random, not counted,
// so that a change that was rolled back shares its revision with no later one.
const ROOM_CHANGES = Object.entries({ INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' });

const REVISION_TRIGGERS = {
  postgresql: [
    `CREATE FUNCTION revise_center() RETURNS trigger LANGUAGE plpgsql AS
     'BEGIN NEW.revision := random(); RETURN NEW; END'`,
    'CREATE TRIGGER revise BEFORE UPDATE ON centers FOR EACH ROW EXECUTE FUNCTION revise_center()',
    `CREATE FUNCTION revise_owners() RETURNS trigger LANGUAGE plpgsql AS
     'BEGIN UPDATE centers SET revision = random() WHERE id IN (SELECT center_id FROM changed);
      RETURN NULL; END'`,
    ...ROOM_CHANGES.map(
      ([change, rows]) => `CREATE TRIGGER revise_on_${change} AFTER ${change} ON rooms
        REFERENCING ${rows} TABLE AS changed EXECUTE FUNCTION revise_owners()`,
    ),
  ],
  sqlite3: [
    `CREATE TRIGGER revise AFTER UPDATE ON centers
     BEGIN UPDATE centers SET revision = random() WHERE id = NEW.id; END`,
    ...ROOM_CHANGES.map(
      ([change, row]) => `CREATE TRIGGER revise_on_${change} AFTER ${change} ON rooms
        BEGIN UPDATE centers SET revision = random() WHERE id = ${row}.center_id; END`,
    ),
  ],
};

export async function up(knex) {
  await knex.schema.createTable('centers', (t) => {
    t.uuid('id').primary();
    t.text('licence_no').notNullable().unique();
    t.text('name').notNullable();
    t.text('address').notNullable();
    t.text('city').notNullable();
    t.text('state').notNullable();
    t.text('postcode').notNullable();
    t.text('phone').notNullable();
    t.text('search_text').notNullable();
    t.double('lat').notNullable();
    t.double('lng').notNullable();
    // The same point on the unit sphere, so that plain arithmetic orders by true distance.
    t.double('x').notNullable();
    t.double('y').notNullable();
    t.double('z').notNullable();
    t.boolean('verified').notNullable();
    t.text('timezone').notNullable();
    t.text('open_time').notNullable();
    t.text('close_time').notNullable();
    t.json('closed_weekdays').notNullable();
    t.json('closed_dates').notNullable();
    t.integer('cancel_hours').notNullable();
    t.double('revision').notNullable().defaultTo(knex.raw('(random())'));
  });
  // A search near a point reads the first alone. One by words scans the second, not the wide table.
  await knex.raw(
    'CREATE INDEX centers_on_map ON centers (lat, lng, x, y, z, id, revision, verified) WHERE verified',
  );
  await knex.raw('CREATE INDEX centers_by_words ON centers (search_text) WHERE verified');

  await knex.schema.createTable('rooms', (t) => {
    t.uuid('id').primary();
    t.uuid('center_id').notNullable().references('centers.id');
    t.text('name').notNullable();
    t.enu('age_group', ['infant', 'toddler', 'preschool', 'school']).notNullable();
    t.integer('min_months').notNullable();
    t.integer('max_months').notNullable();
    t.integer('capacity').notNullable();
    t.integer('price_hour_cents').notNullable();
    t.integer('price_day_cents').notNullable();
    t.text('currency').notNullable();
    // The names of the columns that staff have set, which an import leaves alone.
    t.json('staff_edits').notNullable().defaultTo('[]');
    t.unique(['center_id', 'name']);
  });
  for (const sql of REVISION_TRIGGERS[knex.client.dialect]) await knex.raw(sql);
}

export async function down(knex) {
  await knex.schema.dropTable('rooms').dropTable('centers');
  if (knex.client.dialect === 'postgresql')
    await knex.raw('DROP FUNCTION revise_center, revise_owners');
}
