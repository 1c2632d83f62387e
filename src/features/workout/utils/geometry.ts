interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point at `fraction` (0 to 1) of the way between two nearby points. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  const lonDelta = to.lon - from.lon;
  // Across the antimeridian, 179° to -179° is +2°, not -358°.
  const shortestLonDelta = lonDelta - 360 * Math.round(lonDelta / 360);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * shortestLonDelta,
  };
}
