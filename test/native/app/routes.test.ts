import { expect, jest, test } from '@jest/globals';
import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';

import { ADDRESS, BLOCKED_CUSTOMER, ITEM, ORDERS, REVIEW, STORE, USER } from '../support/documents';
import { routeContext } from '../support/mockRouteContext';
import { launchApp, setUpProductionEntry } from '../support/productionApp';

const SIGNED_OUT = { session: { userId: null, codeRequest: { phone: USER.phone, resendAt: 0 } } };
const NEW_USER = { user: { name: '', roles: [], storeId: null } };
const CUSTOMER = {};
const OWNER = { session: { activeRole: 'owner' } };

const PARAMETERS = {
  storeId: STORE.id,
  slug: STORE.shareSlug,
  orderId: ORDERS.received.id,
  itemId: ITEM.id,
  photoId: ITEM.photoId,
  name: ITEM.name,
};

/** Each route, a text that it shows, and the state that it needs. */
const ROUTES = [
  ['index', '1 store within 5 km', { url: null }],
  ['+not-found', 'This link does not lead anywhere.', { url: 'thaila://unknown' }],
  ['welcome', 'I want to shop', SIGNED_OUT],
  ['phone', 'Send code', SIGNED_OUT],
  ['code', '98765 00001', SIGNED_OUT],
  ['customer-setup', 'Step 1 of 3', NEW_USER],
  ['store-setup', 'Kind of store', NEW_USER],

  ['stores', '1 store within 5 km', CUSTOMER],
  ['orders', 'Reorder', CUSTOMER],
  ['profile', USER.name, CUSTOMER],
  ['addresses', ADDRESS.text, CUSTOMER],
  ['address', 'I am here now', CUSTOMER],
  ['cart', '₹80.00', CUSTOMER],
  ['order/[orderId]', 'Cancel order', CUSTOMER],
  ['other-stores', 'Try another store', CUSTOMER],
  ['reviews/[storeId]', REVIEW.text, CUSTOMER],
  ['shopping-list', 'Find stores', CUSTOMER],
  ['shopping-list/stores', 'Choose a store', CUSTOMER],
  ['shopping-list/matches', 'Add to cart · ₹80.00', CUSTOMER],
  ['store/[storeId]', ITEM.name, CUSTOMER],
  ['s/[slug]', ITEM.name, CUSTOMER],
  ['name', 'Save', CUSTOMER],
  ['photo', ITEM.name, CUSTOMER],
  ['review', 'How was', CUSTOMER],
  ['sort', 'Nearest', CUSTOMER],

  ['store-orders', USER.name, OWNER],
  ['inventory', ITEM.name, OWNER],
  ['store-settings', 'Share your store', OWNER],
  ['store-order/[orderId]', ADDRESS.text, OWNER],
  ['prices', ITEM.name, OWNER],
  ['starter-list', 'Potato', OWNER],
  ['import', 'Choose a file', OWNER],
  ['share', `https://links.thaila.invalid/s/${STORE.shareSlug}`, OWNER],
  ['blocked', BLOCKED_CUSTOMER.customerName, OWNER],
  ['item', 'Edit item', OWNER],
  ['store-details', 'The pin is set.', OWNER],
  ['hours', 'Weekly day off', OWNER],
  ['add-items', 'Common goods', OWNER],
  ['order-tools', 'Block', OWNER],
  ['order-line', ITEM.name, OWNER],
  ['reject', 'too far', OWNER],
  ['delivery-failure', 'Nobody', OWNER],
];

/** Converts "./(app)/(pages)/shopping-list/index.tsx" to "shopping-list". */
function getRouteName(routeKey) {
  return routeKey.replace(/^\.\/|\([\w-]+\)\//g, '').replace(/(\/index)?\.tsx$/, '');
}

function buildUrl(routeName) {
  const path = routeName.replace(/\[(\w+)]/, (_, name) => PARAMETERS[name]);
  const queryEntries = Object.entries(PARAMETERS).filter(
    ([name]) => !routeName.includes(`[${name}]`),
  );
  return `thaila://${path}?${new URLSearchParams(queryEntries)}`;
}

setUpProductionEntry();

test('ROUTES lists every route file', () => {
  const routeNames = routeContext
    .keys()
    .map(getRouteName)
    .filter((name) => name !== '_layout');
  expect(ROUTES.map(([name]) => name).sort()).toEqual(routeNames.sort());
});

test.each(ROUTES)('%s mounts offline and shows "%s"', async (routeName, expectedText, options) => {
  const logError = jest.spyOn(console, 'error');
  await launchApp({ url: buildUrl(routeName), ...options });
  expect(recordError).not.toHaveBeenCalled();
  expect(logError).not.toHaveBeenCalled();
  expect(screen.getAllByText(expectedText, { exact: false })[0]).toBeOnTheScreen();
});
