// Lays a listing over what is stored. A column that the file lacks leaves the stored value alone.
import { randomUUID } from 'node:crypto';
import { AGE_GROUPS } from '#rules/age';
import { CENTER_COLUMNS, ROOM_COLUMNS } from './columns.js';
import { roomKey } from './listings.js';
import { quoted } from './problems.js';

const differs = (merged, stored) =>
  !stored || Object.keys(merged).some((key) => String(merged[key]) !== String(stored[key]));

function mergeCenter({ values }, stored) {
  const center = { id: randomUUID(), verified: false, closed_dates: [], ...stored };
  for (const [column, { blank }] of Object.entries(CENTER_COLUMNS)) {
    center[column] = values[column] ?? center[column] ?? blank;
  }
  return center;
}

function mergeRoom({ row, cells, name, values }, center, stored, { force, currency }) {
  const { age_group } = values;
  const group = AGE_GROUPS[age_group];
  const earlier = stored?.age_group === age_group ? stored : group;
  const months = (column) => (column in values ? values : earlier)[column] ?? group[column];
  const room = {
    id: stored?.id ?? randomUUID(),
    center_id: center.id,
    name,
    age_group,
    min_months: months('min_months'),
    max_months: months('max_months'),
    capacity: values.capacity,
    price_hour_cents: values.price_hour,
    price_day_cents: values.price_day,
    currency: values.currency ?? currency,
    staff_edits: force ? [] : (stored?.staff_edits ?? []),
  };
  const kept = room.staff_edits.filter((column) => room[column] !== stored[column]);
  for (const column of kept) room[column] = stored[column];
  const isChanged = differs(room, stored);
  return { row, cells, room, stored, isChanged, keepsStaffEdits: kept.length > 0 };
}

const symbols = new Map();

function symbolOf(currency) {
  if (!symbols.has(currency)) {
    const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
    symbols.set(currency, (0).toLocaleString('en', style));
  }
  return symbols.get(currency);
}

function roomProblems({ row, cells, room, stored, keepsStaffEdits }, centerCurrency) {
  const problems = [];
  const report = (column, cause) => problems.push({ row, column, cause });
  if (room.min_months >= room.max_months) {
    report('max_months', `${room.max_months} is not above min_months, ${room.min_months}.`);
  }
  // Siblings are paid for in one charge.
  if (room.currency !== centerCurrency) {
    report(
      'currency',
      `${room.currency} is not the ${centerCurrency} of this center’s other rooms.`,
    );
  } else if (keepsStaffEdits && room.currency !== stored.currency) {
    report('currency', `staff made their edits in ${stored.currency}. Replace them with --force.`);
  }
  for (const column of ['price_hour', 'price_day']) {
    const symbol = /\p{Sc}/u.exec(cells[column])?.[0];
    if (symbol && !symbolOf(room.currency).includes(symbol)) {
      report(
        column,
        `${quoted(cells[column])} is not in ${room.currency}. Fill in the currency column.`,
      );
    }
  }
  return problems;
}

/**
 * @returns `{row, center, stored, isChanged, rooms, unlisted, problems}`, where each of `rooms` is
 *   `{row, room, stored, isChanged, keepsStaffEdits}` and `unlisted` are stored rooms that the
 *   file leaves out.
 */
export function mergeListing(listing, stored, storedRooms, { force }) {
  const center = mergeCenter(listing, stored);
  const currency = storedRooms[0]?.currency ?? ROOM_COLUMNS.currency.blank;
  const rooms = [...listing.rooms].map(([key, entry]) => {
    const storedRoom = storedRooms.find(({ name }) => roomKey(name) === key);
    return mergeRoom(entry, center, storedRoom, { force, currency });
  });
  const unlisted = storedRooms.filter(({ name }) => !listing.rooms.has(roomKey(name)));
  const centerCurrency = (unlisted[0] ?? rooms[0].room).currency;
  return {
    row: listing.row,
    center,
    stored,
    isChanged: differs(center, stored),
    rooms,
    unlisted,
    problems: rooms.flatMap((merged) => roomProblems(merged, centerCurrency)),
  };
}
