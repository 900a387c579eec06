import { invalid } from '../errors.js';
import { FORMATS, line } from './shapes.js';

export const pagingQuery = {
  limit: { type: 'integer', minimum: 1, maximum: 200, default: 50 },
  cursor: line(200),
};

const CURSOR_PARTS = {
  number: (part) => (/^\d{1,15}$/.test(part) ? Number(part) : null),
  id: (part) => (FORMATS.uuid.validate.test(part) ? part : null),
};

/** The values in a cursor, given their kinds (`['number', 'id']`), or null for the first page. */
export function readCursor(cursor, kinds) {
  if (!cursor) return null;
  const parts = cursor.split('_');
  const values = kinds.map((kind, index) => CURSOR_PARTS[kind](parts[index] ?? ''));
  if (parts.length !== kinds.length || values.includes(null)) {
    throw invalid({ cursor: 'cursor must be the next_cursor of an earlier page.' });
  }
  return values;
}

/** Makes a page of up to `limit + 1` rows. `cursorOf` gives the values that resume after a row. */
export function toPage(rows, limit, cursorOf, present = (row) => row) {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map(present),
    next_cursor: rows.length > limit ? cursorOf(shown.at(-1)).join('_') : null,
  };
}

/** Pages a list that is short enough to be read whole. */
export function slicePage(rows, { limit, cursor }) {
  const [offset] = readCursor(cursor, ['number']) ?? [0];
  return toPage(rows.slice(offset), limit, () => [offset + limit]);
}
