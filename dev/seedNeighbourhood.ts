import type { Firestore } from 'firebase-admin/firestore';

import { coordinatesSchema } from '@/domain/fields';
import { type Coordinates, distanceKm } from '@/domain/geo';
import { SAMPLE_STORES, writeSampleStore } from '@/test/data/sampleStores';

const NEIGHBOURHOOD_RADIUS_KM = 3;

/** A sample owner signs in with this number, and a real random code like anyone else. */
function getOwnerPhone(neighbourhoodIndex: number, storeIndex: number): string {
  return String(9_000_000_001 + neighbourhoodIndex * 100 + storeIndex);
}

export function describeOwnerPhones(neighbourhoodIndex: number): string {
  return `${getOwnerPhone(neighbourhoodIndex, 0)} to ${getOwnerPhone(neighbourhoodIndex, SAMPLE_STORES.length - 1)}`;
}

/** Adds the sample stores around `center` and returns a summary, or null if some are already near. */
export async function seedNeighbourhood(
  db: Firestore,
  center: Coordinates,
): Promise<string | null> {
  const neighbourhoods = db.collection('sampleNeighbourhoods');
  const { docs } = await neighbourhoods.get();
  if (
    docs.some(
      (document) =>
        distanceKm(center, coordinatesSchema.parse(document.data())) < NEIGHBOURHOOD_RADIUS_KM,
    )
  ) {
    return null;
  }
  await neighbourhoods.doc(String(docs.length)).create(center);
  await Promise.all(
    SAMPLE_STORES.map((sample, index) =>
      writeSampleStore(db, sample, center, getOwnerPhone(docs.length, index)),
    ),
  );
  return `Added ${SAMPLE_STORES.length} sample stores near this address. Their owners sign in as ${describeOwnerPhones(docs.length)}.`;
}
