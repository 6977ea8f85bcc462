import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getEmulatorLogPath } from '@/dev/launcher/runtimePaths';

import { TEST_PORTS } from '../emulators/testPorts';

// Screens further down the stack stay in the DOM, hidden, so these look only at what is visible.
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getElements(scope, testId, hasText = undefined) {
  return scope.getByTestId(testId).filter({ visible: true, hasText });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function selectOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function selectTab(scope, name) {
  return scope.getByRole('tab', { name }).click();
}

export function pollDeviceLog(page, name) {
  return expect.poll(() => page.evaluate((key) => window.deviceLog[key], name));
}

/** Reads the newest code for `phone` from the emulator's output, where the dev SMS sender prints it. */
export async function readSignInCode(phone) {
  const findCode = async () =>
    [
      ...(await readFile(getEmulatorLogPath(TEST_PORTS), 'utf8')).matchAll(
        new RegExp(`${phone}: (\\d{6})`, 'g'),
      ),
    ].at(-1)?.[1];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

export async function requestCode(page, welcomeButton, phone) {
  await pressButton(page, welcomeButton);
  await getField(page, 'Mobile number').fill(phone);
  await pressButton(page, 'Send code');
  await expect(getField(page, '6-digit code')).toBeAttached();
  return readSignInCode(phone);
}

export async function signIn(page, welcomeButton, phone) {
  const code = await requestCode(page, welcomeButton, phone);
  await getField(page, '6-digit code').fill(code);
}

export async function completeCustomerSetup(page, name = 'Kamla Devi') {
  await getField(page, 'Your name').fill(name);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await getField(page, 'House, street and area').fill('B-14, behind the park gate');
  await pressButton(page, 'See stores near me');
}

export async function completeStoreSetup(page, name) {
  await getField(page, 'Store name').fill(name);
  await selectOption(page, 'Vegetables and fruit');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await getField(page, 'Shop number, street and area').fill('Shop 4, Main Market');
  await page.getByRole('img', { name: 'Map' }).click({ position: { x: 80, y: 80 } });
  await pressButton(page, 'Open my store');
}

/** Adds 2 × Potato and 1 × Tomato on a store page. */
export async function addDefaultItems(page) {
  await pressButton(page, 'Add Potato');
  await pressButton(page, 'One more Potato');
  await pressButton(page, 'Add Tomato');
}

export async function openCart(page) {
  await pressButton(page, /View cart/);
  await expect(getText(page, 'Your cart')).toBeVisible();
}

/** Drags the slider by `fraction` of its track, and `verticalDrift` pixels down. */
export async function swipeSlider(page, { fraction = 1, verticalDrift = 0 } = {}) {
  const thumb = getElements(page, 'confirm-thumb');
  await thumb.hover();
  const { x, y, width, height } = await thumb.boundingBox();
  const track = await getElements(page, 'confirm-slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(
    x + width / 2 + (track.width - width) * fraction,
    y + height / 2 + verticalDrift,
    { steps: 12 },
  );
  await page.mouse.up();
}

export async function expectSwipeToSendNothing(page, swipeOptions = {}) {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await swipeSlider(page, swipeOptions);
  // The thumb takes longer to return than a request takes to start.
  await expect(getElements(page, 'confirm-thumb')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
  expect(requestUrls.filter((url) => url.endsWith('/placeOrder'))).toEqual([]);
}

export async function openDefaultCart(openApp, customer, store) {
  const page = await openApp(customer, `/store/${store.id}`);
  await addDefaultItems(page);
  await openCart(page);
  await expect(getButton(page, 'Or tap here to confirm')).toBeEnabled();
  return page;
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export function pollNotificationTitles(page) {
  return expect.poll(() =>
    page.evaluate(() => window.deviceLog.notifications.map(({ title }) => title)),
  );
}

/** A recycling list's DOM order is not its visual order, so this sorts the rows by position. */
export function expectTopToBottom(rows, patterns) {
  const readTexts = () =>
    rows.evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  return expect.poll(readTexts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
