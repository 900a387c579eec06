// A map's view is `{south, north, west, east}` in degrees.
import { LIMITS } from '#rules/limits';

const KM_PER_DEGREE = 111.2;
const NEIGHBORHOOD_KM = 1.5;
const SMALLEST_RADIUS_KM = 2;
// As a share of the view.
const NOTICEABLE_SHIFT = 0.1;

export const COUNTRY = { south: 24, north: 50, west: -125, east: -66 };

const kmPerLng = (lat) => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
const wrapped = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;
const widthOf = ({ west, east }) => east - west + (west > east ? 360 : 0);

export function boundsAround({ lat, lng }, km = NEIGHBORHOOD_KM) {
  const [up, across] = [km / KM_PER_DEGREE, km / kmPerLng(lat)];
  return { south: lat - up, north: lat + up, west: lng - across, east: lng + across };
}

/** Wide enough to show the nearest few results round a place. */
export function boundsShowing(place, listings) {
  const distances = listings.map(({ distance_m }) => distance_m / 1000).sort((a, b) => a - b);
  const km = distances.slice(0, 5).at(-1) ?? NEIGHBORHOOD_KM;
  return boundsAround(place, Math.max(km * 1.4, 0.5));
}

/** With room round the edge, so that pins on it are whole. */
export function padded({ south, north, west, east }) {
  const margin = Math.max(north - south, east - west, 0.0004) * 0.3;
  return { south: south - margin, north: north + margin, west: west - margin, east: east + margin };
}

/** A view as the API takes it: on the globe, however far the map was dragged or zoomed out. */
export function onGlobe({ south, north, west, east }) {
  const across =
    east - west >= 360 ? { west: -180, east: 180 } : { west: wrapped(west), east: wrapped(east) };
  return { south: Math.max(south, -90), north: Math.min(north, 90), ...across };
}

/** The place at a view's middle, with a radius that reaches its corners. */
export function placeOf(view) {
  const lat = (view.south + view.north) / 2;
  const km =
    Math.hypot((view.north - view.south) * KM_PER_DEGREE, widthOf(view) * kmPerLng(lat)) / 2;
  const radius_km = Math.min(Math.max(Math.ceil(km), SMALLEST_RADIUS_KM), LIMITS.searchRadiusKm);
  return { label: 'Map area', lat, lng: wrapped(view.west + widthOf(view) / 2), radius_km };
}

/** Whether a view is worth a search of its own, being off the place or far wider than its search. */
export function showsOtherArea(view, place) {
  const middle = placeOf(view);
  if (!place) return middle.radius_km < LIMITS.searchRadiusKm;
  const offCenter = Math.max(
    Math.abs(middle.lat - place.lat) / (view.north - view.south),
    Math.abs(wrapped(middle.lng - place.lng)) / widthOf(view),
  );
  return (
    offCenter > NOTICEABLE_SHIFT || middle.radius_km > 2 * (place.radius_km ?? LIMITS.usualRadiusKm)
  );
}
