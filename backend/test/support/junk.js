// Values that no app would send.
import fc from 'fast-check';

export const JUNK = [
  ...[null, true, false, [], {}, [[]], [null], { length: 1 }, { toString: 1, valueOf: 1 }],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', '\uD800', '\u202E', '%', '%zz', '../..', '?', ':id', "' OR 1=1 --"],
  ...['NaN', 'Infinity', '-Infinity', '1e999', '1e21', '0x10', '9'.repeat(15), '9'.repeat(30)],
  ...['__proto__', 'constructor', 'x'.repeat(3000), '𝓍'.repeat(100), Array(101).fill('x')],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['1900-01-01', '2999-12-31', '0000-00-00', '2027-02-30', '00:00', '24:00', '24:30', '9:00'],
  ...['1_2', `${'9'.repeat(15)}_00000000-0000-0000-0000-000000000000`, `${'9'.repeat(15)}_1`],
];

export const BROKEN_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '1e999', '{"__proto__":{"role":"staff"}}', '\0'],
  '['.repeat(20_000) + ']'.repeat(20_000),
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
];

/** A listed value, a generated one, or one of the given ids where it does not belong. */
export const anyJunk = (ids) =>
  fc.oneof(
    { weight: 5, arbitrary: fc.noBias(fc.constantFrom(...JUNK)) },
    { weight: 3, arbitrary: fc.noBias(fc.constantFrom(...ids)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );

/** Every place in a value of a JSON Schema, as `[path, schema]`, from the value itself down. */
export function placesIn(schema, path = []) {
  const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    [path, schema],
    ...Object.entries(inner).flatMap(([key, part]) => placesIn(part, [...path, key])),
  ];
}

/** Every place in the `{params, query, body}` of an OpenAPI operation. */
export function placesInRequest({ parameters = [], requestBody }) {
  const parts = { path: 'params', query: 'query', header: 'headers' };
  const body = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ name, schema, in: where }) => placesIn(schema, [parts[where], name])),
    ...(body ? placesIn(body, ['body']) : []),
  ];
}

/** A copy of a value with one place in it changed. */
export function withValueAt(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = key === '0' ? [whole ?? []].flat() : { ...whole };
  copy[key] = withValueAt(copy[key], deeper, value);
  return copy;
}

/** The operations of an OpenAPI document by route, such as `GET /bookings/:id`. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      operation,
    ]),
  );
