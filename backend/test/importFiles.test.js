import assert from 'node:assert/strict';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { readListings } from '../src/operator/import/listings.js';
import { refuseIfAny } from '../src/operator/import/problems.js';
import { readSheet } from '../src/operator/import/sheet.js';
import { csvOf, scratchFolder } from './support/command.js';

/** The values of each row of a file. */
async function readContent(t, content) {
  const file = join(await scratchFolder(t), 'centers.csv');
  await writeFile(file, content);
  const sheet = await readSheet(file);
  const { listings, problems } = readListings(sheet.rows);
  refuseIfAny([...sheet.problems, ...problems]);
  return [...listings.values()].flatMap(({ rooms }) => [...rooms.values()].map((r) => r.values));
}

const ROWS = [{ name: 'Zoë’s Crèche' }, { licence_no: 'L-2' }];
const PLAIN = csvOf(ROWS, { newline: '\n' });
const COMMA_DECIMALS = { lat: '38,86', lng: '-76,98', price_hour: '15,00', price_day: '90,00' };
const SEMICOLONS = csvOf(
  ROWS.map((row) => ({ ...row, ...COMMA_DECIMALS })),
  { delimiter: ';' },
);

const SAVED_AS = {
  'with a byte-order mark': `\uFEFF${PLAIN}`,
  'with CRLF': PLAIN.replaceAll('\n', '\r\n'),
  'with CR': PLAIN.replaceAll('\n', '\r'),
  'with mixed line endings': PLAIN.replace('\n', '\r\n'),
  'in Windows-1252': iconv.encode(PLAIN, 'windows-1252'),
  'in UTF-16 with tabs': iconv.encode(csvOf(ROWS, { delimiter: '\t' }), 'utf16', { addBOM: true }),
  'with decomposed accents': PLAIN.normalize('NFD'),
  'with semicolons and decimal commas under a title': `Licensed centers, 2027\n\n${SEMICOLONS}`,
  'with Excel’s sep= line': `sep=;\n${SEMICOLONS}`,
  'with empty rows': `\n${PLAIN.replaceAll('\n', '\n,,,\n\n')}\n\n`,
  'with its header repeated': PLAIN.replace('L-2', `${PLAIN.split('\n')[0]}\nL-2`),
  'with other headings': PLAIN.replace('licence_no', ' License No. ').replace('lat,', 'LATITUDE,'),
  'with a column that is not ours': csvOf(ROWS.map((row) => ({ ...row, notes: 'a\n"b"' }))),
};

for (const [how, content] of Object.entries(SAVED_AS)) {
  test(`a file saved ${how} reads the same`, async (t) => {
    const values = await readContent(t, content);
    assert.deepEqual(values, await readContent(t, PLAIN));
    assert.deepEqual([values.length, values[0].name], [2, 'Zoë’s Crèche']);
  });
}

test('a lone accent survives amid English prose, and at the end of a long file', async (t) => {
  const notes = 'This is one of the places that they want to be in for the rest of the day. ';
  const rows = [{ notes: notes.repeat(3000) }, { licence_no: 'L-2', name: 'Zoë' }];
  for (const encoding of ['utf8', 'windows-1252']) {
    assert.equal((await readContent(t, iconv.encode(csvOf(rows), encoding)))[1].name, 'Zoë');
  }
});

const READINGS = {
  name: { ' Little \u00A0Acorns\n': 'Little Acorns' },
  price_hour: {
    '$15.00': 1500,
    '15,5': 1550,
    19.99: 1999,
    '$1,200.50': 120050,
    '1.200,50': 120050,
  },
  open_time: { '7:00 AM': '07:00', '7am': '07:00', '07:30:00': '07:30', '12:30 a.m.': '00:30' },
  close_time: { '6:30 PM': '18:30', '12:00 PM': '12:00', '12:00 AM': '24:00', 1800: '18:00' },
  age_group: { Toddler: 'toddler', 'Pre-School': 'preschool', 'School age': 'school' },
  capacity: { '12.0': 12, 0: 0 },
  lng: { '−76.98°': -76.98 },
  timezone: { 'america/new york': 'America/New_York', 'US/Eastern': 'US/Eastern' },
  closed_weekdays: {
    'Saturday, Sunday': ['sun', 'sat'],
    'Sat & Sun': ['sun', 'sat'],
    'fri – mon': ['sun', 'mon', 'fri', 'sat'],
    None: [],
    '': [],
  },
  cancel_hours: { '': 24, 0: 0 },
};

test('values are read as people write them', async (t) => {
  for (const [column, readings] of Object.entries(READINGS)) {
    for (const [cell, value] of Object.entries(readings)) {
      const [values] = await readContent(t, csvOf([{ [column]: cell }]));
      assert.deepEqual(values[column], value, `${column} ${cell}`);
    }
  }
});

const ROME = { timezone: 'Europe/Rome' };
const WRONG_ROWS = [
  [{ lat: '-76.98', lng: '38.86' }, 'lat: lat and lng look swapped'],
  [
    { lat: '-118.3', lng: '34.07', timezone: 'America/Los_Angeles' },
    'lat: lat and lng look swapped',
  ],
  [{ lat: '12.5', lng: '41.9', ...ROME }, 'lat: lat and lng look swapped'],
  [{ lat: '0', lng: '0.0' }, 'lat: lat and lng are 0,0'],
  [{ lat: '95' }, 'lat: 95 is not a latitude'],
  [{ lng: '76.98' }, 'lng: its sign looks wrong'],
  [{ timezone: 'EST' }, 'timezone: "EST" is not a known time zone'],
  [{ close_time: '6:00' }, 'close_time: closing at 06:00 is not after opening at 07:00'],
  [{ open_time: '13:00 AM' }, 'open_time: "13:00 AM" is not a time'],
  [{ price_day: '1,500' }, 'price_day: "1,500" is not a price'],
  [{ price_hour: '0' }, 'price_hour: "0" is not a price from 0.01'],
  [{ capacity: '1.000' }, 'capacity: "1.000" is not a whole number'],
  [{ age_group: 'teen' }, 'age_group: "teen" is not one of'],
  [{ closed_weekdays: 's' }, 'closed_weekdays: "s" is not a list of weekdays'],
  [{ licence_no: '1.23E+11' }, 'licence_no: "1.23E+11" was rounded by a spreadsheet'],
  [{ postcode: '20,020' }, 'postcode: "20,020" was saved as a number'],
  [{ name: '  ' }, 'name: it is empty'],
  [{ name: 'A\u0000B' }, 'name: "A B" holds an unreadable character'],
  [{ name: 'x'.repeat(201) }, `name: "${'x'.repeat(60)}…" is longer than 200`],
];

test('a wrong or ambiguous value is refused with its row, column and cause', async (t) => {
  for (const [row, cause] of WRONG_ROWS) {
    await assert.rejects(readContent(t, `Title\n\n${csvOf([row])}`), ({ message }) => {
      assert.ok(message.startsWith(`Row 4, column ${cause}`), message);
      return true;
    });
  }
  assert.equal((await readContent(t, csvOf([{ lat: '41.9', lng: '12.5', ...ROME }]))).length, 1);
});

test('a file of the wrong shape is refused with its cause', async (t) => {
  const wrongFiles = [
    ['', /has no header row/],
    [Buffer.from('PK\x03\x04\xff\x00\x9c', 'latin1'), /Save it as CSV/],
    [PLAIN.split('\n')[0], /has no rows under its header/],
    [PLAIN.replace('price_day', 'daily'), /Row 1, column price_day: the header lacks/],
    [PLAIN.replace('price_day', 'price_day,Name'), /Row 1, column name: the header names it twice/],
    [PLAIN.replace('"1 Sample Street, SE"', '1 Sample Street, SE'), /Row 2: it has more cells/],
    [PLAIN.replace('L-2,', 'L-2,"'), /Row 3: a quotation mark/],
    [
      csvOf([{}, { capacity: '9' }]),
      /Row 3, column room: .* already has the room "Toddler" in row 2/,
    ],
  ];
  for (const [content, cause] of wrongFiles) await assert.rejects(readContent(t, content), cause);
});

test('a missing file, and one past a limit, are refused', async (t) => {
  const file = join(await scratchFolder(t), 'centers.csv');
  await assert.rejects(readSheet(file), /There is no file at/);
  await writeFile(file, PLAIN + '\nx'.repeat(200_000));
  await assert.rejects(readSheet(file), /has over 200,000 rows/);
  await truncate(file, 51 * 2 ** 20);
  await assert.rejects(readSheet(file), /is over 50 MB/);
});
