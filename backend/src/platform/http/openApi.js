import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import manifest from '../../../../package.json' with { type: 'json' };
import { integer, record, text } from './shapes.js';

const errorShape = record(
  {
    error: record(
      {
        code: text,
        message: { ...text, description: 'Written to be shown to the user' },
        fields: { type: 'object', additionalProperties: text, description: 'By field path' },
        price_cents: { ...integer, description: 'With price_changed' },
        retry_after_seconds: { ...integer, description: 'With too_many_attempts' },
      },
      ['code', 'message', 'fields'],
    ),
  },
  ['error'],
);

/** OpenAPI 3.0 writes an exclusive bound as a flag beside the minimum. */
const inOpenApiDialect = (key, value) =>
  typeof value?.exclusiveMinimum === 'number'
    ? { ...value, minimum: value.exclusiveMinimum, exclusiveMinimum: true }
    : value;

/** The plugin describes only the routes added after it, so it is given copies that never serve. */
async function documentOf(routes) {
  const unserved = () => () => {};
  const copy = Fastify().setValidatorCompiler(unserved).setSerializerCompiler(unserved);
  await copy.register(swagger, {
    openapi: {
      info: { title: 'Drop Childcare Booking', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });
  for (const { method, url, schema } of routes) {
    if (method !== 'HEAD') copy.route({ method, url, schema, handler: unserved });
  }
  await copy.ready();
  return copy.swagger();
}

/** The routes' own description as JSON, with the error that any of them can answer. */
export async function describeApi(routes) {
  const api = await documentOf(routes);
  api.components.responses = {
    Error: {
      description: 'A refusal or a failure',
      content: { 'application/json': { schema: errorShape } },
    },
  };
  for (const operation of Object.values(api.paths).flatMap(Object.values)) {
    operation.responses.default = { $ref: '#/components/responses/Error' };
  }
  return JSON.stringify(api, inOpenApiDialect);
}
