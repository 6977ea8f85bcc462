export interface Coordinates {
  lat: number;
  lng: number;
}

interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
// A circle on a sphere spans slightly more longitude than its radius does at the centre's latitude.
const BOUNDING_BOX_PADDING = 1.001;

/** Returns the great-circle distance between `a` and `b` (haversine formula). */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + latCosines * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function offsetCoordinates(
  origin: Coordinates,
  northKm: number,
  eastKm: number,
): Coordinates {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / (KM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns a box that contains every point within `radiusKm` of `center`. */
export function getBoundingBox(center: Coordinates, radiusKm: number): BoundingBox {
  const halfSideKm = radiusKm * BOUNDING_BOX_PADDING;
  const southWest = offsetCoordinates(center, -halfSideKm, -halfSideKm);
  const northEast = offsetCoordinates(center, halfSideKm, halfSideKm);
  return {
    minLat: southWest.lat,
    maxLat: northEast.lat,
    minLng: southWest.lng,
    maxLng: northEast.lng,
  };
}

/** Returns a link that opens directions to the point on any phone. */
export function getMapLink({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)},${lng.toFixed(6)}`;
}
