import { counted, figure, tell } from '../terminal.js';
import { readListings } from './listings.js';
import { refuseIfAny } from './problems.js';
import { readSheet } from './sheet.js';
import { storeListings } from './storing.js';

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

export async function importFile(ctx, file, options) {
  const sheet = await readSheet(file);
  const { listings, problems } = readListings(sheet.rows);
  refuseIfAny([...sheet.problems, ...problems]);
  summarize(await storeListings(ctx, listings, options));
}
