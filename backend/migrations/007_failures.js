export async function up(knex) {
  // Recent wrong guesses, under a digest of what they count against.
  await knex.schema.createTable('failures', (t) => {
    t.text('key_hash').notNullable();
    t.bigInteger('expires_at').notNullable().index();
    t.index(['key_hash', 'expires_at']);
  });

  // Digests of an e-mail address with a network address from which it has signed in.
  await knex.schema.createTable('familiar_sign_ins', (t) => {
    t.text('key_hash').primary();
    t.bigInteger('expires_at').notNullable().index();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('familiar_sign_ins').dropTable('failures');
}
