import { counted, figure, tell } from '../terminal.js';
import { readListings } from './listings.js';
import { rivalZone } from './location.js';
import { refuseIfAny } from './problems.js';
import { readSheet } from './sheet.js';
import { storeListings } from './storing.js';

const DOUBTS_SHOWN = 20;

function tally(merged, noun) {
  const added = merged.filter(({ stored }) => !stored).length;
  const updated = merged.filter(({ isChanged }) => isChanged).length - added;
  return `${counted(merged.length, noun)} (${figure(added)} new, ${figure(updated)} changed)`;
}

function summarize(merges) {
  const rooms = merges.flatMap((merge) => merge.rooms);
  console.log(`Imported ${tally(merges, 'center')} and ${tally(rooms, 'room')}.`);

  const edited = rooms.filter((room) => room.keepsStaffEdits).length;
  const unlisted = merges.flatMap((merge) => merge.unlisted).length;
  const hidden = merges.filter(({ center }) => !center.verified).length;
  if (edited > 0) tell(`Kept what staff set in ${counted(edited, 'room')}; --force replaces it.`);
  if (unlisted > 0) {
    tell(`Kept ${counted(unlisted, 'room')} that the file leaves out; capacity 0 retires a room.`);
  }
  if (hidden > 0) tell(`"dropcare centers verify" shows the ${counted(hidden, 'hidden center')}.`);
}

// The map of zones is too rough to overrule the file, but a doubt is worth a look before verifying.
function queryZones(merges) {
  const doubted = merges.filter(({ center, isChanged }) => isChanged && rivalZone(center));
  for (const { row, center } of doubted.slice(0, DOUBTS_SHOWN)) {
    tell(`Check row ${row}: it names ${center.timezone}, but seems to be in ${rivalZone(center)}.`);
  }
  const more = doubted.length - DOUBTS_SHOWN;
  if (more > 0) tell(`The same goes for ${counted(more, 'other center')}.`);
}

export async function importFile(ctx, file, options) {
  const sheet = await readSheet(file);
  const { listings, problems } = readListings(sheet.rows);
  refuseIfAny([...sheet.problems, ...problems]);
  const merges = await storeListings(ctx, listings, options);
  summarize(merges);
  queryZones(merges);
}
