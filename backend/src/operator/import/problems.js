import { counted, printable } from '../terminal.js';

/** Thrown by a reader, with the cause in words that follow the quoted cell. */
export class BadValue extends Error {}

const QUOTED_LENGTH = 60;

export const quoted = (text) =>
  `"${printable(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text)}"`;

const toLine = ({ row, column, cause }) =>
  `Row ${row}${column ? `, column ${column}` : ''}: ${cause}`;

/** Stops the import if there are any `{row, column, cause}`, and names them all. */
export function refuseIfAny(problems) {
  if (problems.length === 0) return;
  const lines = problems.toSorted((a, b) => a.row - b.row).map(toLine);
  throw new Error(
    `${lines.join('\n')}\nNothing was imported, because of ${counted(lines.length, 'problem')}.`,
  );
}
