import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_TOKENS } from '#rules/testCards';
import { createInvite } from '../src/features/accounts/invites.js';
import { createLog } from '../src/platform/log.js';
import { CHILD_WORDS, dayInCare, FAMILY_WORDS } from './support/dayInCare.js';
import { PASSWORD } from './support/fixtures.js';
import { held } from './support/probes.js';
import { worldFor } from './support/world.js';

/** From now on the database refuses to store a child, with an error that knows the row. */
const breakChildren = ({ db }) =>
  db.run(
    db.engine.name === 'sqlite'
      ? "CREATE TRIGGER broken BEFORE UPDATE ON children BEGIN SELECT RAISE(FAIL, 'broken'); END"
      : 'ALTER TABLE children ADD CONSTRAINT broken CHECK (FALSE) NOT VALID',
  );

test('the log holds no token, signed link, address or medical text, even of failures', async (t) => {
  let logged = '';
  const world = await worldFor(t, {
    log: createLog('trace', { write: (line) => (logged += line) }),
  });
  const { parent, staff, center, child, booking, carePhoto } = await dayInCare(world);
  const invite_code = await createInvite(world.ctx, center.id);

  const link = new URL((await parent.ok.get(`/media/${carePhoto}/link`)).url);
  assert.equal((await fetch(link)).status, 200);
  await world.nobody.get(`/mistyped${link.pathname}${link.search}`);
  await world.nobody.get(`/media/%zz/file${link.search}`);
  await world.nobody.post('/auth/sign-up', { invite_code, password: PASSWORD });
  await world.nobody.post('/auth/sign-in', {
    email: parent.profile.email,
    password: 'mistyped pass',
  });
  await world.connect(parent);
  await staff.ok.post('/staff/scan', { qr_token: booking.qr_token });
  await parent.ok.get('/places?q=Wisteria');
  await parent.ok.get('/centers?lat=38.123456&lng=-77');
  await parent.pay(await held(parent, center), TEST_TOKENS.lost);
  await breakChildren(world.ctx);
  assert.equal((await parent.patch(`/children/${child.id}`, CHILD_WORDS)).status, 500);

  for (const line of ['/media/:key/file', 'no answer from the gateway', 'broken']) {
    assert.ok(logged.includes(line), `"${line}" was not logged`);
  }
  const secrets = [
    ...[parent.token, staff.token, booking.qr_token, link.searchParams.get('signature')],
    ...[invite_code, PASSWORD, 'mistyped pass', 'tok_test', 'Wisteria', '38.123456'],
    ...FAMILY_WORDS,
  ];
  assert.deepEqual(
    secrets.filter((secret) => logged.includes(secret)),
    [],
  );
});
