// Each route's valid requests, from the access table, are spoiled wherever OpenAPI has a field.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FINAL_ROUTES, newHold, ROUTES } from './support/accessTable.js';
import { assertRefused } from './support/client.js';
import { dayInCare } from './support/dayInCare.js';
import {
  anyJunk,
  BROKEN_BODIES,
  JUNK,
  operationsOf,
  placesInRequest,
  withValueAt,
} from './support/junk.js';
import { sharedWorld } from './support/world.js';

const SEED = Number(process.env.SEED ?? 20270308);
const MIXES_EACH = Number(process.env.RUNS ?? 25);

const world = await sharedWorld();
const operations = new Map(operationsOf(await world.nobody.ok.get('/openapi.json')));

async function createScene() {
  const day = await dayInCare(world);
  return { ...day, hold: await newHold(day) };
}

const sceneForReads = await createScene();

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

/** Goes round the network, so that no client tidies the request first. */
function send({ token }, route, { params, query = {}, headers = {}, body, rawBody }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name])));
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    [value].flat().map((item) => [key, asText(item)]),
  );
  const payload = rawBody ?? JSON.stringify(body);
  return world.app.inject({
    method,
    url: `${path}?${new URLSearchParams(pairs)}`,
    payload,
    headers: {
      ...Object.fromEntries(Object.entries(headers).map(([key, value]) => [key, asText(value)])),
      ...(payload !== undefined && { 'content-type': 'application/json' }),
      authorization: `Bearer ${token}`,
    },
  });
}

function isFault({ statusCode, body }) {
  if (statusCode < 400) return false;
  const { code, message, fields } = JSON.parse(body).error ?? {};
  return !(statusCode < 500 && code && message && fields);
}

/** Lists of `[path, value]`: each listed junk in each place, and then generated mixes. */
function waysToSpoil(operation, scene) {
  const paths = placesInRequest(operation).map(([path]) => path);
  const singly = [
    ...(operation.requestBody ? BROKEN_BODIES : ['{']).map((text) => [[['rawBody'], text]]),
    ...paths.flatMap((path) => JUNK.map((junk) => [[path, junk]])),
  ];
  if (paths.length === 0) return singly;

  const ids = Object.values(scene).flatMap((record) => record.id ?? record.profile?.id ?? []);
  const anyChange = fc.tuple(fc.constantFrom(...paths), anyJunk([...ids, scene.portrait]));
  const anyMix = fc.array(anyChange, { minLength: 1, maxLength: 3 });
  return [...singly, ...fc.sample(anyMix, { seed: SEED, numRuns: MIXES_EACH })];
}

async function assertSurvives([route, statuses, validRequest = () => ({})]) {
  const isRead = route.startsWith('GET');
  const roles = Object.entries({ parent: statuses.owner, staff: statuses.staff })
    .filter(([, status]) => status !== 403 || statuses.nobody === 403)
    .map(([role]) => role);
  let scene = isRead ? sceneForReads : await createScene();
  let valid = await validRequest(scene);

  const faults = [];
  for (const [index, changes] of waysToSpoil(operations.get(route), scene).entries()) {
    const request = changes.reduce((whole, change) => withValueAt(whole, ...change), valid);
    const answer = await send(scene[roles[index % roles.length]], route, request);
    if (isFault(answer))
      faults.push(`${JSON.stringify(changes).slice(0, 150)} gave ${answer.body}`);

    // A write that went through, or a full list, would turn the next request away too early.
    const isFull = answer.body.includes('"too_many_');
    if (isFull) scene = await createScene();
    if (isFull || (!isRead && answer.statusCode < 300)) valid = await validRequest(scene);
  }
  assert.deepEqual(faults, []);
}

const rows = [...ROUTES, ...FINAL_ROUTES].filter(([route]) => operations.has(route));

test('every documented route is given bad input', () => {
  assert.deepEqual(new Set(rows.map(([route]) => route)), new Set(operations.keys()));
});

// The upload takes no JSON, and has tests of its own.
for (const row of rows.filter(([route]) => route !== 'POST /media')) {
  test(`${row[0]} answers bad input with a clear error or none`, () => assertSurvives(row));
}

test('a body past 64 KB, or one that is not JSON, is refused by name', async () => {
  const parent = await world.addParent();
  const tooLarge = await parent.post('/children', { allergies: 'x'.repeat(64 * 1024) });
  assertRefused(tooLarge, 'too_large', 413);
  assert.match(tooLarge.body.error.message, /64 KB/);
  const xml = await parent.post('/children', '<child/>', { 'content-type': 'application/xml' });
  assertRefused(xml, 'unsupported_type', 415);
});

test('an address that is unknown, malformed or too long answers in the usual shape', async () => {
  const parent = await world.addParent();
  for (const path of [
    '/nowhere',
    '/bookings/%zz',
    '/bookings/%00',
    `/bookings/${'x'.repeat(500)}`,
  ]) {
    const { status, body } = await parent.get(path);
    assert.ok(status >= 400 && !isFault({ statusCode: status, body: JSON.stringify(body) }), path);
  }
});
