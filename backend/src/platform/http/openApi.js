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

/** The routes' own description, with the error that any of them can answer. */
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
  return api;
}
