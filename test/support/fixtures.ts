import { randomInt } from 'node:crypto';

import { expect, test as base } from '@playwright/test';

import { PROJECT_ID } from '../emulators/settings';
import { createBackend } from './backend';
import { installSession } from './browserSession';
import { terminateChannelsOnUnload } from './channelCleanup';

export { expect };

/** Records in `window.deviceLog` what the app hands to the browser's device APIs. */
function recordDeviceCalls() {
  const log = (window.deviceLog = {
    notifications: [],
    openedUrls: [],
    sharedTexts: [],
    utterances: [],
    vibrations: [],
    sounds: [],
  });
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      log.notifications.push(this);
    }
  };
  window.Audio = class extends Audio {
    constructor(...args) {
      super(...args);
      log.sounds.push(this);
    }
  };
  window.open = (url) => void log.openedUrls.push(String(url));
  // No test may leave the app for the dialer or a map site.
  window.navigation.addEventListener('navigate', (event) => {
    if (event.downloadRequest || event.destination.url.startsWith(location.origin)) return;
    log.openedUrls.push(event.destination.url);
    event.preventDefault();
  });
  navigator.vibrate = (pattern) => log.vibrations.push(pattern) > 0;
  speechSynthesis.speak = (utterance) => void log.utterances.push(utterance.text);
  if (navigator.clipboard)
    navigator.clipboard.writeText = async (text) => void log.sharedTexts.push(text);
}

export const test = base.extend({
  // Tests share one project, so each gets a location of its own, out of range of the others' stores.
  backend: async ({}, provide, testInfo) => {
    const center = {
      lat: testInfo.parallelIndex * 10 + randomInt(50) / 5,
      lng: randomInt(-850, 850) / 5,
    };
    const backend = createBackend(PROJECT_ID, center);
    await provide(backend);
    const nearbyStores = await backend.db
      .collection('stores')
      .where('lat', '>', center.lat - 0.1)
      .where('lat', '<', center.lat + 0.1)
      .get();
    await Promise.all(nearbyStores.docs.map((store) => store.ref.delete()));
    await backend.close();
  },

  customer: async ({ backend }, provide) => provide(await backend.createCustomer()),
  store: async ({ backend }, provide) => provide(await backend.createStore()),

  /** Opens the app on a new device, signed in as `user` unless that is null. An uncaught error fails the test. */
  openApp: async ({ browser, backend }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, path = '/', { role, beforeLoad, ...contextOptions } = {}) => {
      const geolocation = { latitude: backend.center.lat, longitude: backend.center.lng };
      const context = await browser.newContext({
        geolocation,
        permissions: ['geolocation', 'notifications'],
        ...contextOptions,
      });
      contexts.push(context);
      await context.addInitScript(recordDeviceCalls);
      context.on('page', terminateChannelsOnUnload);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      if (user) await installSession(page, backend, user, role);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
