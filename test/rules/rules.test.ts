import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { partition, range } from 'es-toolkit';
import { doc } from 'firebase/firestore';

import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { storeDetailsSchema } from '@/domain/stores/store';

import { ACCESS_CASES } from './accessCases';
import { FIELD_CASES } from './fieldCases';
import { buildNewItem } from './fixtures';
import { OWNERSHIP_CASES } from './ownershipCases';
import { commitWrites, createRulesEnvironment, RULES_SOURCE } from './rulesEnvironment';

let environment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.close());

describe.each([
  ['access', ACCESS_CASES],
  ['fields', FIELD_CASES],
  ['ownership', OWNERSHIP_CASES],
])('%s', (_groupName, cases) => {
  const [allowedCases, deniedCases] = partition(cases, ({ isAllowed }) => isAllowed);

  test.each(allowedCases)('allows: $name', async (request) => {
    expect(await environment.isRequestAllowed(request)).toBe(true);
  });

  test.each(deniedCases)('denies: $name', async (request) => {
    expect(await environment.isRequestAllowed(request)).toBe(false);
  });
});

test('the access table covers every collection in the rules', () => {
  const collectionNames = [...RULES_SOURCE.matchAll(/match \/(\w+)\/\{\w+\} /g)].map(
    ([, name]) => name,
  );
  const testedPaths = ACCESS_CASES.map(({ path }) => path);

  expect(collectionNames).toContain('orders');
  expect(testedPaths).toEqual(expect.arrayContaining(collectionNames));
});

test.each([MAX_TEXT_LENGTH.storeName - 2, MAX_TEXT_LENGTH.storeName - 1])(
  'the schema and the rules agree on a store name of %i letters and an emoji',
  async (letterCount) => {
    const name = `${'a'.repeat(letterCount)}🥕`;
    const request = { actor: 'owner', operation: 'update', path: 'stores/store', data: { name } };

    expect(await environment.isRequestAllowed(request)).toBe(
      storeDetailsSchema.shape.name.safeParse(name).success,
    );
  },
);

describe('a batch of 250 items', () => {
  function createItems(idPrefix, storeIds) {
    const db = environment.getClient('owner');
    return commitWrites(db, (transaction) =>
      storeIds.forEach((storeId, index) =>
        transaction.set(doc(db, `items/${idPrefix}${index}`), buildNewItem(storeId)),
      ),
    );
  }

  test('stays within the document access limit of the rules', async () => {
    await expect(
      createItems(
        'own',
        range(250).map(() => 'store'),
      ),
    ).resolves.toBeUndefined();
  });

  test('is denied if one item belongs to another store', async () => {
    const storeIds = [...range(249).map(() => 'store'), 'otherStore'];

    await expect(createItems('mixed', storeIds)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
