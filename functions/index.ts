import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';

import { type CallableName, FUNCTIONS_REGION } from '@/domain/api/contract';

import { purgeAccountData } from './account/purgeAccountData';
import { getClientIpAddress } from './auth/ipAddress';
import { CALLABLE_NAMES, invokeCallable } from './callables';
import { createCatalogueCache } from './catalogue/catalogueCache';
import type { ServerContext, SmsSender } from './context';
import { logError } from './logging';
import { getRequiredSetting, HASH_SECRET_NAME } from './settings';
import { handleWebRequest } from './web/handleWebRequest';

export type { SmsSender };

interface ServerAdapters {
  smsSender: SmsSender;
  /** Secret Manager secrets that `smsSender` reads from `process.env` when called. */
  smsSecretNames?: string[];
}

const CATALOGUE_CALLABLES: CallableName[] = [
  'getCatalogue',
  'searchItems',
  'compareStores',
  'previewPriceList',
];

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions({ smsSender, smsSecretNames = [] }: ServerAdapters) {
  if (typeof smsSender?.send !== 'function') {
    throw new TypeError('createFunctions requires adapters.smsSender, an SmsSender.');
  }

  const getContext = once((): ServerContext => {
    const app = initializeApp();
    return {
      db: getFirestore(app),
      auth: getAuth(app),
      smsSender,
      catalogueCache: createCatalogueCache(),
      getTime: Date.now,
      getHashSecret: () => getRequiredSetting(HASH_SECRET_NAME),
    };
  });

  const secretsByCallable: Partial<Record<CallableName, string[]>> = {
    requestCode: [HASH_SECRET_NAME, ...smsSecretNames],
    verifyCode: [HASH_SECRET_NAME],
  };

  function createCallable(name: CallableName) {
    const memory = CATALOGUE_CALLABLES.includes(name) ? '1GiB' : '256MiB';
    const secrets = secretsByCallable[name] ?? [];
    return onCall(
      { region: FUNCTIONS_REGION, memory, secrets },
      async ({ data, auth, rawRequest }) => {
        try {
          const ipAddress = getClientIpAddress(rawRequest);
          return await invokeCallable(getContext(), name, { data, userId: auth?.uid, ipAddress });
        } catch (error) {
          logError(name, error);
          throw new HttpsError('internal', `${name} failed`, { code: 'unexpected' });
        }
      },
    );
  }

  return {
    ...Object.fromEntries(CALLABLE_NAMES.map((name) => [name, createCallable(name)])),

    web: onRequest({ region: FUNCTIONS_REGION, invoker: 'public' }, async (request, response) => {
      const { status, headers, body } = await handleWebRequest(getContext().db, request.path);
      response.status(status).set(headers).send(body);
    }),

    purgeAccountData: onDocumentCreated(
      {
        region: FUNCTIONS_REGION,
        document: 'accountDeletions/{userId}',
        retry: true,
        timeoutSeconds: 540,
      },
      (event) => purgeAccountData(getContext(), event.params.userId),
    ),
  };
}
