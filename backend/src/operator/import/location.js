import { tzOffset } from '@date-fns/tz/tzOffset';
import zoneAt from '@photostructure/tz-lookup';

// South of this is Antarctica, where the Americas land when their coordinates are swapped.
const SOUTHERNMOST = -60;
// The look-up is rough near a border between zones.
const BORDER_MINUTES = 60;

const offsets = new Map();

function offsetOf(zone) {
  if (!offsets.has(zone)) offsets.set(zone, tzOffset(zone, new Date()));
  return offsets.get(zone);
}

const isInhabited = (lat) => lat >= SOUTHERNMOST && lat <= 90;

const minutesOff = (zone, lat, lng) => Math.abs(offsetOf(zoneAt(lat, lng)) - offsetOf(zone));

const isOnLandIn = (zone, lat, lng) =>
  isInhabited(lat) && !zoneAt(lat, lng).startsWith('Etc/') && minutesOff(zone, lat, lng) === 0;

/** What is wrong with a center's coordinates, as `{column, cause}`, judged by its time zone. */
export function locationProblem({ lat, lng, timezone }) {
  if (lat === 0 && lng === 0) {
    return { column: 'lat', cause: 'lat and lng are 0,0, which is in the ocean.' };
  }
  if (isInhabited(lat) && minutesOff(timezone, lat, lng) <= BORDER_MINUTES) return null;

  const place = `${lat}, ${lng} is not in ${timezone}`;
  if (isOnLandIn(timezone, lng, lat)) {
    return { column: 'lat', cause: `lat and lng look swapped: ${place}.` };
  }
  if (!isInhabited(lat)) {
    const cause = `${lat} is not a latitude from ${SOUTHERNMOST} to 90. Are lat and lng swapped?`;
    return { column: 'lat', cause };
  }
  if (isOnLandIn(timezone, lat, -lng)) {
    return { column: 'lng', cause: `its sign looks wrong: ${place}, but ${lat}, ${-lng} is.` };
  }
  return null;
}

/** The zone that a center seems to lie in, if its clocks differ from those of the named one. */
export const rivalZone = ({ lat, lng, timezone }) =>
  minutesOff(timezone, lat, lng) > 0 ? zoneAt(lat, lng) : null;
