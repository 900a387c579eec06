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

/** The routes' own description as JSON, with the error that any of them can answer. */
export function describeApi(app) {
  const api = app.swagger();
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
