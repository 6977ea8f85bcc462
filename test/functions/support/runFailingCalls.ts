import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions';
import { HASH_SECRET_NAME } from '@/functions/settings';

import { createBackend } from '../../support/backend';

// Runs as a child process of logging.test.ts, which inspects everything that it prints.
async function main() {
  const backend = createBackend();
  Object.assign(process.env, { GCLOUD_PROJECT: backend.projectId, [HASH_SECRET_NAME]: 'secret' });
  const [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
  const { phone, name, address } = customer;

  let code;
  const functions = createFunctions({
    smsSender: {
      async send(message) {
        code = message.code;
        throw Object.assign(new Error(`Rejected ${JSON.stringify(message)}`), message);
      },
    },
  });
  const callFunction = (functionName, data) =>
    functions[functionName].run({
      data,
      auth: { uid: customer.id },
      rawRequest: { headers: {}, socket: {} },
    });

  await callFunction('requestCode', { phone });
  await callFunction('verifyCode', { phone, code });
  await callFunction('placeOrder', backend.buildOrderRequest(customer, store));

  getFirestore().runTransaction = () =>
    Promise.reject(new Error(`Cannot write ${JSON.stringify(customer)}`));
  const clientError = await callFunction(
    'placeOrder',
    backend.buildOrderRequest(customer, store),
  ).catch((error) => error.toJSON());

  process.send({ personalValues: [code, phone, name, address.text], clientError }, () =>
    process.exit(),
  );
}

void main();
