// From rows of text to centers with their rooms, with every problem that the file alone shows.
import { AGE_GROUPS } from '#rules/age';
import { licenceKey } from '../licences.js';
import { progress } from '../terminal.js';
import { CENTER_COLUMNS, COLUMNS } from './columns.js';
import { locationProblem } from './location.js';
import { BadValue, quoted } from './problems.js';
import { ageGroupNamed } from './values.js';

/** A room that is named for an age group is the same room however the group is spelled. */
export const roomKey = (name) => ageGroupNamed(name) ?? name.toLowerCase();

/** The values of the cells that can be read. */
function readValues(cells, report) {
  const values = {};
  for (const [column, cell] of Object.entries(cells)) {
    const { reader, isRequired, blank } = COLUMNS[column];
    try {
      if (cell === '' && isRequired) report(column, 'it is empty, and required.');
      else values[column] = cell === '' ? blank : reader(cell);
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      report(column, `${quoted(cell)} ${error.message}`);
    }
  }
  return values;
}

function checkCenter(values, report) {
  const { lat, lng, timezone, open_time, close_time } = values;
  if (close_time <= open_time) {
    report('close_time', `closing at ${close_time} is not after opening at ${open_time}.`);
  }
  const problem = ![lat, lng, timezone].includes(undefined) && locationProblem(values);
  if (problem) report(problem.column, problem.cause);
}

const comparable = (value) => String(value).toLowerCase();

function checkSameCenter(first, { cells, values }, report) {
  for (const column of Object.keys(CENTER_COLUMNS)) {
    const [here, there] = [values[column], first.values[column]];
    if (here === there || here === undefined || there === undefined) continue;
    if (comparable(here) === comparable(there)) continue;
    report(
      column,
      `licence ${values.licence_no} has ${quoted(cells[column])} here, but ${quoted(first.cells[column])} in row ${first.row}.`,
    );
  }
}

function addRoom(listing, entry, report) {
  const { room, age_group, licence_no } = entry.values;
  if (!age_group) return;
  const name = room ?? AGE_GROUPS[age_group].label;
  const twin = listing.rooms.get(roomKey(name));
  if (!twin) listing.rooms.set(roomKey(name), { ...entry, name });
  else {
    report(
      'room',
      `licence ${licence_no} already has the room ${quoted(name)} in row ${twin.row}. Give each room its own name.`,
    );
  }
}

/**
 * @returns `{listings, problems}`. A listing is its first row's `{row, cells, values}` with
 *   `rooms`, a map of the same by `roomKey`. Listings are mapped by `licenceKey`.
 */
export function readListings(rows) {
  const listings = new Map();
  const problems = [];
  const advance = progress('Checking rows', rows.length);
  for (const { row, cells } of rows) {
    advance();
    const report = (column, cause) => problems.push({ row, column, cause });
    const entry = { row, cells, values: readValues(cells, report) };
    checkCenter(entry.values, report);
    if (!entry.values.licence_no) continue;

    const key = licenceKey(entry.values.licence_no);
    if (listings.has(key)) checkSameCenter(listings.get(key), entry, report);
    else listings.set(key, { ...entry, rooms: new Map() });
    addRoom(listings.get(key), entry, report);
  }
  return { listings, problems };
}
