import assert from 'node:assert/strict';
import { test } from 'node:test';
import { operationsOf, placesInRequest } from './support/junk.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const api = await world.nobody.ok.get('/openapi.json');
const operations = new Map(operationsOf(api));

const routesWhere = (isSo) => [...operations].filter(([, op]) => isSo(op)).map(([route]) => route);

function statesLimit({ type, maxLength, maxItems, maximum, format, description = '', ...schema }) {
  if (type === 'object' || type === 'boolean' || format || schema.enum) return true;
  return (maxLength ?? maxItems ?? maximum) >= 0 || /^(At most|From|One of)/.test(description);
}

test('the health check needs no session', async () => {
  assert.deepEqual(await world.nobody.ok.get('/health'), { status: 'ok' });
});

test('every operation has a summary, a success and the error that it can answer', () => {
  assert.ok(operations.has('POST /bookings/:id/pay'));
  const isComplete = ({ summary, responses }) =>
    summary && responses.default && Object.keys(responses).some((status) => status < 300);
  assert.deepEqual(
    routesWhere((operation) => !isComplete(operation)),
    [],
  );
  assert.ok(api.components.responses.Error);
});

test('the document names the few routes that need no session', () => {
  assert.deepEqual(api.security, [{ session: [] }]);
  assert.deepEqual(routesWhere(({ security }) => security?.length === 0).sort(), [
    'GET /config',
    'GET /health',
    'GET /media/:key/file',
    'POST /auth/sign-in',
    'POST /auth/sign-up',
  ]);
});

test('the document keeps to the schema dialect of OpenAPI 3.0', () => {
  assert.match(api.openapi, /^3\.0\./);
  assert.doesNotMatch(JSON.stringify(api), /"required":\[\]|"exclusiveM\w+":\d|"type":(\[|"null")/);
});

test('every text, number and list in a request states its limit', () => {
  const unlimited = [...operations].flatMap(([route, operation]) =>
    placesInRequest(operation)
      .filter(([, schema]) => !statesLimit(schema))
      .map(([path]) => `${route} ${path.join('.')}`),
  );
  assert.deepEqual(unlimited, []);
});
