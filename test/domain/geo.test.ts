import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';

import { distanceKm, getBoundingBox, getMapLink } from '@/domain/geo';

import { assertProperty } from './assertProperty';

function createDegreesArbitrary(maxDegrees) {
  return fc.integer({ min: -maxDegrees * 1e4, max: maxDegrees * 1e4 }).map((value) => value / 1e4);
}
const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(70),
  lng: createDegreesArbitrary(179),
});

/** Applies the spherical destination formula, which domain/geo.ts does not use. */
function getDestination(origin, bearingDegrees, kilometres) {
  const [lat, bearing] = [origin.lat, bearingDegrees].map((degrees) => (degrees * Math.PI) / 180);
  const arc = kilometres / 6371;
  const latSine = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * latSine,
  );
  return {
    lat: (Math.asin(latSine) * 180) / Math.PI,
    lng: origin.lng + (lngOffset * 180) / Math.PI,
  };
}

test('antipodes are half a circumference apart', () => {
  expect(distanceKm({ lat: 28, lng: 77 }, { lat: -28, lng: -103 })).toBeCloseTo(Math.PI * 6371, 2);
});

test('a point is 0 km from itself', () => {
  assertProperty([pointArbitrary], (point) => {
    expect(distanceKm(point, point)).toBe(0);
  });
});

test('distanceKm agrees with geofire-common', () => {
  assertProperty([pointArbitrary, pointArbitrary], (a, b) => {
    expect(distanceKm(a, b)).toBeCloseTo(distanceBetween([a.lat, a.lng], [b.lat, b.lng]), 3);
  });
});

test('the bounding box contains every point at its radius', () => {
  assertProperty([pointArbitrary, createDegreesArbitrary(180)], (center, bearing) => {
    const box = getBoundingBox(center, 5);
    const { lat, lng } = getDestination(center, bearing, 5);

    expect(lat >= box.minLat && lat <= box.maxLat).toBe(true);
    expect(lng >= box.minLng && lng <= box.maxLng).toBe(true);
  });
});

test('a map link carries latitude, then longitude', () => {
  expect(getMapLink({ lat: 28.5355, lng: 77.21 })).toContain('destination=28.535500,77.210000');
});
