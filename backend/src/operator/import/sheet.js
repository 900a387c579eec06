// From a file to rows of text under known column names.
import { readFile, stat } from 'node:fs/promises';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { figure } from '../terminal.js';
import { COLUMNS } from './columns.js';
import { refuseIfAny } from './problems.js';
import { lettersOf } from './values.js';

const MOST_MEGABYTES = 50;
const MOST_ROWS = 200_000;
const HEADER_WITHIN_LINES = 50;
const SAMPLE_BYTES = 2 ** 16;

const REQUIRED = Object.keys(COLUMNS).filter((column) => COLUMNS[column].isRequired);

const tidy = (cell) =>
  cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

/** chardet is slow, so it reads only around the first byte that is not ASCII. */
function encodingOf(bytes) {
  const telling = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(telling - SAMPLE_BYTES, 0), telling + SAMPLE_BYTES);
  // It lists UTF-8 only for bytes that fit it, yet ranks it below Latin-1 in English prose.
  const names = chardet.analyse(sample).map(({ name }) => name);
  return names.includes('UTF-8') ? 'UTF-8' : names[0];
}

async function readLines(file) {
  const stats = await stat(file).catch(() => null);
  if (!stats || stats.isDirectory()) throw new Error(`There is no file at ${file}.`);
  if (stats.size > MOST_MEGABYTES * 2 ** 20) {
    throw new Error(`${file} is over ${MOST_MEGABYTES} MB. Split it, and import each part.`);
  }
  const bytes = await readFile(file);
  const encoding = encodingOf(bytes);
  if (!iconv.encodingExists(encoding)) throw new Error(`${file} is not text. Save it as CSV.`);
  return iconv.decode(bytes, encoding).split(/\r*\n|\r/);
}

/** Where each known column stands among some headings. Its own name goes before an alias. */
function locateColumns(headings) {
  const keys = headings.map(lettersOf);
  const placesOf = (name) => keys.flatMap((key, at) => (key === lettersOf(name) ? [at] : []));
  return Object.entries(COLUMNS).flatMap(([column, { aliases = [] }]) => {
    const places = [column, ...aliases].map(placesOf).find((found) => found.length > 0);
    return places ? [{ column, places }] : [];
  });
}

/** The header is the line that names the most columns, so a title may stand above it. */
function findHeader(lines, file) {
  const [header] = lines
    .slice(0, HEADER_WITHIN_LINES)
    .map((line, index) => {
      const { data, meta } = Papa.parse(line);
      const [headings = []] = data;
      return { index, headings, delimiter: meta.delimiter, located: locateColumns(headings) };
    })
    .sort((a, b) => b.located.length - a.located.length);
  if (header.located.length < 2) {
    throw new Error(`${file} has no header row. Save it as CSV with: ${REQUIRED.join(', ')}.`);
  }

  const row = header.index + 1;
  const missing = REQUIRED.filter((name) => !header.located.some(({ column }) => column === name));
  const repeated = header.located.filter(({ places }) => places.length > 1);
  refuseIfAny([
    ...missing.map((column) => ({ row, column, cause: 'the header lacks this required column.' })),
    ...repeated.map(({ column }) => ({ row, column, cause: 'the header names it twice.' })),
  ]);
  return header;
}

/**
 * @returns `{rows: [{row, cells}], problems}`, where `row` is the number that a spreadsheet shows
 *   and `cells` has a key for each known column of the file.
 */
export async function readSheet(file) {
  const lines = await readLines(file);
  const { index, headings, delimiter, located } = findHeader(lines, file);
  const body = lines.slice(index + 1).join('\n');
  const { data, errors } = Papa.parse(body, { delimiter, newline: '\n' });
  const rowNumber = (at) => index + at + 2;
  // Past a broken quote, every row and column would be misplaced.
  refuseIfAny(
    errors.slice(0, 1).map(({ row }) => ({
      row: rowNumber(row),
      cause: 'a quotation mark is not closed, or stands alone inside a quoted cell.',
    })),
  );

  const rows = [];
  const problems = [];
  const headerText = headings.map(tidy).join();
  data.forEach((record, at) => {
    const texts = record.map(tidy);
    if (!texts.some(Boolean) || texts.join() === headerText) return;
    const row = rowNumber(at);
    if (texts.slice(headings.length).some(Boolean)) {
      const cause = `it has more cells than the header. Put text that holds "${delimiter}" in quotes.`;
      problems.push({ row, cause });
      return;
    }
    const cells = {};
    for (const { column, places } of located) cells[column] = texts[places[0]] ?? '';
    rows.push({ row, cells });
  });

  if (rows.length + problems.length === 0) throw new Error(`${file} has no rows under its header.`);
  if (rows.length > MOST_ROWS) {
    throw new Error(`${file} has over ${figure(MOST_ROWS)} rows. Split it, and import each part.`);
  }
  return { rows, problems };
}
