// JSON Schema pieces for requests and responses. A response's shape is also its allow-list:
// a field that it does not name is never sent.
import { isCalendarDate } from '#rules/calendar';
import { STEP_TIMES } from '#rules/slots';

/** Each format with its check and the words for failing it. */
export const FORMATS = {
  uuid: {
    validate: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    problem: 'is not a valid id',
  },
  'calendar-date': { validate: isCalendarDate, problem: 'must be a real date, like 2027-03-14' },
  'half-hour': {
    validate: (time) => STEP_TIMES.includes(time),
    problem: 'must be on the hour or half hour, like 09:00 or 09:30',
  },
  'card-token': { validate: /^[a-z][\w-]*$/i, problem: 'must be a token, never a card number' },
  'card-brand': { validate: /^\p{L}[\p{L} -]*$/u, problem: 'must be a name, like Visa' },
  'four-digits': { validate: /^\d{4}$/, problem: 'must be four digits' },
  printable: { validate: /^\P{Cc}*$/u, problem: 'must not hold control characters' },
};

export const text = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };
export const id = { type: 'string', format: 'uuid' };
export const date = { type: 'string', format: 'calendar-date', description: 'Center-local' };
export const halfHour = { type: 'string', format: 'half-hour', description: 'Center-local' };
export const instant = { type: 'string', description: 'ISO 8601 in UTC' };
export const latitude = { type: 'number', minimum: -90, maximum: 90 };
export const longitude = { type: 'number', minimum: -180, maximum: 180 };

export const formatted = (format, maxLength) => ({
  type: 'string',
  format,
  minLength: 1,
  maxLength,
});
export const line = (maxLength) => formatted('printable', maxLength);
export const oneOf = (values) => ({ type: 'string', enum: values });
export const orNull = (shape) => ({ ...shape, nullable: true });
export const listOf = (items, limits) => ({ type: 'array', items, ...limits });
export const record = (properties, required) => ({
  type: 'object',
  properties,
  ...(required?.length && { required }),
});
export const pageOf = (items) => record({ items: listOf(items), next_cursor: orNull(text) });

export const idParam = record({ id }, ['id']);
export const noContent = { 204: { type: 'null', description: 'Done' } };

/** A stored instant (milliseconds, or null) as the API writes it. */
export const toInstant = (ms) => (ms === null ? null : new Date(ms).toISOString());

/** A form's limits are only told here, so that its own words are the ones that refuse. */
function describeLimits({ type, tests, optional, oneOf: values }) {
  if (values.length > 0) return `One of: ${values.join(', ')}`;
  const { min = optional ? undefined : 1, max } = Object.assign(
    {},
    ...tests.map((test) => test.params),
  );
  if (max === undefined) return undefined;
  const range = min === undefined ? `At most ${max}` : `From ${min} to ${max}`;
  return range + ({ string: ' characters', array: ' items' }[type] ?? '');
}

function shapeOfField(described) {
  const { type, fields, innerType, nullable } = described;
  const shape = { type, nullable, description: describeLimits(described) };
  if (innerType) return { ...shape, items: shapeOfField(innerType), maxItems: 100 };
  if (!fields) return shape;
  const entries = Object.entries(fields).map(([name, field]) => [name, shapeOfField(field)]);
  return { ...shape, properties: Object.fromEntries(entries) };
}

/** The JSON types of a form from rules/. Its rules and messages are applied by `readForm`. */
export const shapeOfForm = (form) => shapeOfField(form.describe());
