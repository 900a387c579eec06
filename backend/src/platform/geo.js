const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees) => (degrees * Math.PI) / 180;
const degrees = (angle) => (angle * 180) / Math.PI;

export function unitVector({ lat, lng }) {
  const across = Math.cos(radians(lat));
  return {
    x: across * Math.cos(radians(lng)),
    y: across * Math.sin(radians(lng)),
    z: Math.sin(radians(lat)),
  };
}

/**
 * Whole metres from a unit vector to a point, by their nearness: the dot product of their vectors.
 */
export function metresFrom({ x, y, z }, point) {
  const other = unitVector(point);
  const nearness = other.x * x + other.y * y + other.z * z;
  return Math.round(Math.acos(Math.min(nearness, 1)) * EARTH_RADIUS_M);
}

/** A circle as a query needs it: its centre's vector, the nearness of its edge, and a box round it. */
export function circleAround(point, radiusKm) {
  const angle = (radiusKm * 1000) / EARTH_RADIUS_M;
  // NaN where the circle holds a pole.
  const halfWidth = degrees(Math.asin(Math.sin(angle) / Math.cos(radians(point.lat))));
  const staysOnOneSide = Math.abs(point.lng) + halfWidth < 180;
  const { x, y, z } = unitVector(point);
  return {
    x,
    y,
    z,
    edge: Math.cos(angle),
    south: point.lat - degrees(angle),
    north: point.lat + degrees(angle),
    west: staysOnOneSide ? point.lng - halfWidth : -180,
    east: staysOnOneSide ? point.lng + halfWidth : 180,
  };
}
