import fastJson from 'fast-json-stringify';

/** Writes the fields that a shape names. It compiles on first use, which keeps the start short. */
export function jsonWriter(shape) {
  let write;
  return (value) => (write ??= fastJson(shape))(value);
}
