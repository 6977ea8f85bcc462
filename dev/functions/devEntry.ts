import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { coordinatesSchema } from '@/domain/fields';

import { seedNeighbourhood } from '../seedNeighbourhood';
import appFunctions from './testEntry';

const getDatabase = once(() => getFirestore(initializeApp(undefined, 'sample-data')));

const devFunctions = {
  ...appFunctions,

  // Puts sample stores around each saved address, wherever the developer is.
  seedAroundAddress: onDocumentWritten(
    { region: FUNCTIONS_REGION, document: 'addresses/{addressId}' },
    async (event) => {
      const center = coordinatesSchema.safeParse(event.data?.after.data()).data;
      const summary = center && (await seedNeighbourhood(getDatabase(), center));
      if (summary) console.log(`[thaila] ${summary}`);
    },
  ),
};

export default devFunctions;
