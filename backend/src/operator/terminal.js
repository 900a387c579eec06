// A command's result goes to standard output. Questions, progress and notes go to standard error.
import { createInterface } from 'node:readline';

export const figure = (number) => number.toLocaleString('en-US');

export const counted = (count, noun) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export const money = (cents, currency) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency });

/** People's own text, made unable to move the cursor or start a line. */
export const printable = (value) => String(value ?? '').replace(/\p{Cc}+/gu, ' ');

export const tell = (line) => console.error(line);

/** Prints objects as JSON, or as a table headed by their keys. */
export function printList(rows, { json }, whenEmpty) {
  if (json) return console.log(JSON.stringify(rows, null, 2));
  if (rows.length === 0) return tell(whenEmpty);
  const lines = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map(printable))];
  const widths = lines[0].map((_, at) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[at].length), 0),
  );
  const toLine = (cells) => cells.map((cell, at) => cell.padEnd(widths[at])).join('  ');
  console.log(lines.map((cells) => toLine(cells).trimEnd()).join('\n'));
}

const PROGRESS_EVERY_MS = 1000;

/** Gives `advance(count)`, which reports about once a second, so that short work stays quiet. */
export function progress(label, total) {
  let done = 0;
  let reportedAt = performance.now();
  return function advance(count = 1) {
    done += count;
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    tell(`${label}: ${figure(done)} of ${figure(total)}`);
  };
}

/** Says what is about to happen, and throws unless the answer is yes. No answer is a no. */
export async function requireConsent(consequence, { yes }) {
  tell(consequence);
  if (yes) return;
  process.stderr.write('Go ahead? [y/N] ');
  const answer = await readLine();
  if (!process.stdin.isTTY) tell('');
  if (!/^y(es)?$/i.test(answer.trim())) {
    throw new Error('Nothing was changed. Answer y, or pass --yes, to go ahead.');
  }
}

async function readLine() {
  if (process.stdin.destroyed) return '';
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  // An open pipe would keep the command from exiting.
  if (!process.stdin.isTTY) process.stdin.destroy();
  return value;
}
