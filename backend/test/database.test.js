import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { table } from '../src/platform/database/index.js';
import { sharedWorld } from './support/world.js';

const { db } = (await sharedWorld()).ctx;
await db.run('CREATE TABLE notes (word TEXT PRIMARY KEY, size BIGINT)');
beforeEach(() => db.run('DELETE FROM notes'));

const ADD = 'INSERT INTO notes (word) VALUES (:word)';

const stored = async () => (await db.all(table('notes').orderBy('word'))).map(({ word }) => word);
const statuses = async (calls) => (await Promise.allSettled(calls)).map(({ status }) => status);

test('a transaction that fails leaves those that began with it whole', async () => {
  const told = [];
  const add = (word, { fails } = {}) =>
    db.transaction(async (tx) => {
      await tx.run(ADD, { word });
      tx.afterCommit(() => told.push(word));
      if (fails) throw new Error('Refused.');
    });
  const outcomes = await statuses([add('a'), add('b', { fails: true }), add('c')]);
  assert.deepEqual(outcomes, ['fulfilled', 'rejected', 'fulfilled']);
  assert.deepEqual(await stored(), ['a', 'c']);
  assert.deepEqual(told.sort(), ['a', 'c']);
});

test('a last write is stored with the commit', async () => {
  await db.transaction(async (tx) => tx.runLast(ADD, { word: 'a' }));
  assert.deepEqual(await stored(), ['a']);
});

test('a last write that fails undoes its transaction, and nobody is told of it', async () => {
  const attempt = db.transaction(async (tx) => {
    await tx.run(ADD, { word: 'a' });
    tx.runLast(ADD, { word: 'a' });
    tx.afterCommit(() => assert.fail('Told of a commit.'));
  });
  await assert.rejects(attempt, /unique/i);
  assert.deepEqual(await stored(), []);
});

test('a transaction that goes on after a failed statement succeeds only if it was stored', async () => {
  const attempt = db.transaction(async (tx) => {
    await tx.run(ADD, { word: 'a' });
    await tx.run(ADD, { word: 'a' }).catch(() => {});
  });
  const [status] = await statuses([attempt]);
  assert.deepEqual(await stored(), status === 'fulfilled' ? ['a'] : []);
});

test('a transaction that goes on after its first statement failed is stored whole or not at all', async () => {
  let working;
  const attempt = db.transaction((tx) => {
    working = (async () => {
      await tx.get('SELECT no_such_column FROM notes').catch(() => {});
      for (const word of ['a', 'b']) await tx.run(ADD, { word });
    })();
    return working;
  });
  const [status] = await statuses([attempt]);
  await statuses([working]);
  assert.deepEqual(await stored(), status === 'fulfilled' ? ['a', 'b'] : []);
});

test('a statement that was skipped after another failed works the next time', async () => {
  const COUNT = 'SELECT COUNT(*) AS notes FROM notes';
  const attempt = db.transaction((tx) =>
    Promise.all([tx.get('SELECT no_such_column FROM notes'), tx.get(COUNT)]),
  );
  await assert.rejects(attempt, /no_such_column/);
  assert.deepEqual(await db.transaction((tx) => tx.get(COUNT)), { notes: 0 });
});

test('a parameter’s name can hold digits', async () => {
  await db.run('INSERT INTO notes (word) VALUES (:last4)', { last4: '4242' });
  assert.deepEqual(await stored(), ['4242']);
});

test('a transaction that has ended runs nothing more', async () => {
  const ended = await db.transaction(async (tx) => tx);
  await assert.rejects(ended.run(ADD, { word: 'a' }), /has ended/);
  assert.throws(() => ended.runLast(ADD, { word: 'a' }), /has ended/);
});

test('reads that are made together each get their own answer, also beside one that fails', async () => {
  const notes = Array.from({ length: 40 }, (_, n) => ({ word: `w${n}`, size: n ? 2 ** n : null }));
  await db.run(table('notes').insert(notes));
  const read = ({ word }) => db.get('SELECT * FROM notes WHERE word = :word', { word });

  // The second time, the statement is already prepared.
  for (const round of [1, 2]) {
    const failing = assert.rejects(db.get('SELECT no_such_column FROM notes'), /no_such_column/);
    assert.deepEqual(await Promise.all(notes.map(read)), notes, `round ${round}`);
    await failing;
  }
});

test('a read never sees a transaction that is still open', async () => {
  let reading;
  const attempt = db.transaction(async (tx) => {
    await tx.run(ADD, { word: 'a' });
    reading = stored();
    await tx.get('SELECT 1');
    throw new Error('Refused.');
  });
  await assert.rejects(attempt, /Refused/);
  assert.deepEqual(await reading, []);
});
