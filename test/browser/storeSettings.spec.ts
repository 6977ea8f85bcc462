import { getIndiaDateTime } from '@/domain/time';
import { en as dates } from '@/translation/resources/dates';

import {
  getButton,
  getElements,
  getField,
  getText,
  pollDeviceLog,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

test('changed store details reach the customer’s list', async ({ customer, store, openApp }) => {
  const customerPage = await openApp(customer);
  const page = await openApp(store.owner, '/store-settings');
  await pressButton(page, /^Store details/);
  await getField(page, 'Store name').fill('Taaza Kirana');
  await selectOption(page, 'Kirana or general');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Store details Kirana/)).toBeVisible();
  await expect(getElements(customerPage, 'store-card')).toHaveText([/Taaza KiranaKirana/]);
});

test('a one-letter store name is refused beside its field', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/store-details');
  await getField(page, 'Store name').fill('T');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Use at least 2 letters.');
});

test('opening times and a weekly day off close the store to customers', async ({
  customer,
  store,
  openApp,
}) => {
  const today = dates.weekdays[getIndiaDateTime(Date.now()).weekday];
  const page = await openApp(store.owner, '/store-settings');
  await pressButton(page, 'Opening hours');
  await page.getByRole('switch', { name: 'Fixed opening times' }).click();
  await pressButton(page, 'Opens at: half an hour earlier');
  await selectOption(page, today);
  await getField(page, 'Hours in your own words (optional)').fill('Lunch 2 to 3');
  await pressButton(page, 'Save');

  const customerPage = await openApp(customer);
  await getElements(customerPage, 'store-card', 'Closed').click();
  await expect(getButton(customerPage, /^Reviews/)).toContainText(
    `7:30 am to 9:00 pm · ${today} off · Lunch 2 to 3`,
  );
  await expect(getText(customerPage, /^This store is closed now\. Opens: .*7:30 am/)).toBeVisible();
});

test('"Offline until tomorrow" closes the store, and can be undone', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/store-settings');
  await pressButton(page, 'Offline until tomorrow');
  await expect(getText(page, 'Closed until tomorrow, 12:00 am')).toBeVisible();
  await pressButton(page, 'Start taking orders');
  await expect(getText(page, 'Online, taking orders')).toBeVisible();
});

test('the poster is one A4 page with the store’s name, a QR code and both languages', async ({
  backend,
  openApp,
}) => {
  const store = await backend.createStore({
    name: '<b>Shri Balaji</b> Kirana & General Provision Store and Sons',
  });
  const page = await openApp(store.owner, '/share');
  await pressButton(page, 'Print a counter poster');
  await pollDeviceLog(page, 'openedUrls').toHaveLength(1);
  const poster = await page.context().newPage();
  await poster.setContent(
    await page.evaluate(async () => (await fetch(window.deviceLog.openedUrls[0])).text()),
  );

  await expect(poster.locator('h1')).toHaveText(store.name);
  await expect(poster.locator('h2')).toHaveText(/स्कैन करें.*Scan to order/);
  await expect(poster.locator('svg')).toBeVisible();
  expect(
    (await poster.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
});
