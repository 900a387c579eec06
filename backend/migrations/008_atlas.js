// The sum of `atlas_revision` changes whenever a center is added, removed, moved, renamed, closed,
// verified or hidden.
const COLUMNS = `verified, name, address, city, state, postcode, search_text, lat, lng,
  closed_weekdays, closed_dates`;

const CHANGES = { insert: 'INSERT', update: `UPDATE OF ${COLUMNS}`, delete: 'DELETE' };

const TRIGGERS = {
  // Each change puts a row of its own in place of those it can take, so that none waits for another.
  postgresql: [
    `CREATE FUNCTION revise_atlas() RETURNS trigger LANGUAGE plpgsql AS
     'BEGIN
        DELETE FROM atlas_revision
        WHERE part IN (SELECT part FROM atlas_revision FOR UPDATE SKIP LOCKED);
        INSERT INTO atlas_revision VALUES (random());
        RETURN NULL;
      END'`,
    `CREATE TRIGGER revise_atlas AFTER ${Object.values(CHANGES).join(' OR ')} ON centers
     EXECUTE FUNCTION revise_atlas()`,
  ],
  sqlite3: Object.entries(CHANGES).map(
    ([name, change]) => `CREATE TRIGGER revise_atlas_on_${name} AFTER ${change} ON centers
      BEGIN UPDATE atlas_revision SET part = random(); END`,
  ),
};

export async function up(knex) {
  await knex.schema.createTable('atlas_revision', (t) => t.double('part').primary());
  await knex.raw('INSERT INTO atlas_revision VALUES (random())');
  for (const sql of TRIGGERS[knex.client.dialect]) await knex.raw(sql);
  await knex.raw('DROP INDEX centers_by_words');
}

export async function down(knex) {
  await knex.raw('CREATE INDEX centers_by_words ON centers (search_text) WHERE verified');
  if (knex.client.dialect === 'postgresql') await knex.raw('DROP FUNCTION revise_atlas CASCADE');
  else for (const name in CHANGES) await knex.raw(`DROP TRIGGER revise_atlas_on_${name}`);
  await knex.schema.dropTable('atlas_revision');
}
