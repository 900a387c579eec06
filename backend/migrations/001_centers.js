// In every table an instant is a bigint of milliseconds, and a date or a time is center-local
// text, so that both engines store and compare them alike.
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
  });
  await knex.raw('CREATE INDEX centers_on_map ON centers (lat, lng, x, y, z, id) WHERE verified');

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
}

export async function down(knex) {
  await knex.schema.dropTable('rooms').dropTable('centers');
}
