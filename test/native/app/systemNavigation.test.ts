import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { ORDERS, STORE, USER } from '../support/documents';
import {
  addNotificationResponseReceivedListener,
  createTapResponse,
  getLastNotificationResponse,
} from '../support/mockNotifications';
import { testOnPlatform } from '../support/platforms';
import { launchApp, openRoute, runAndFlush, setUpProductionEntry } from '../support/productionApp';

const HOME_TEXT = '1 store within 5 km';
const OWNER_ORDER_TEXT = 'Tick as you pack';
const STORE_LINK = `https://links.thaila.invalid/s/${STORE.shareSlug}`;
const NEW_ORDER_DATA = {
  recipientId: USER.id,
  recipientRole: 'owner',
  orderId: ORDERS.received.id,
};

function pressBackButton() {
  return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function tapNotification(data) {
  const [listener] = addNotificationResponseReceivedListener.mock.lastCall;
  return runAndFlush(() => listener(createTapResponse(data)));
}

setUpProductionEntry();

test('an https store link launches the app on that store', async () => {
  await launchApp({ url: STORE_LINK });
  expect(screen.getByText('Directions')).toBeOnTheScreen();
});

describe('a notification tap', () => {
  test('opens the order while the app is running', async () => {
    await launchApp({ session: { activeRole: 'owner' } });
    await tapNotification(NEW_ORDER_DATA);
    expect(screen.getByText(OWNER_ORDER_TEXT)).toBeOnTheScreen();
  });

  test('opens the order when it launches the app', async () => {
    getLastNotificationResponse.mockReturnValueOnce(createTapResponse(NEW_ORDER_DATA));
    await launchApp({ session: { activeRole: 'owner' } });
    expect(screen.getByText(OWNER_ORDER_TEXT)).toBeOnTheScreen();
  });

  test('is ignored when it is for another user', async () => {
    await launchApp();
    await tapNotification({ ...NEW_ORDER_DATA, recipientId: 'user2' });
    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  testOnPlatform('android', 'exits the app from the home screen', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchApp();
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  for (const href of ['/cart', '/name', '/profile']) {
    testOnPlatform('android', `returns home from ${href}`, async () => {
      await launchApp();
      await openRoute(href);
      expect(screen.queryByText(HOME_TEXT)).toBeNull();
      await pressBackButton();
      expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
    });
  }

  testOnPlatform('android', 'goes home from a store link that launched the app', async () => {
    await launchApp({ url: STORE_LINK });
    await pressBackButton();
    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  testOnPlatform('android', 'asks before discarding typed text', async () => {
    await launchApp();
    await openRoute('/address');
    await runAndFlush(() =>
      fireEvent.changeText(screen.getByLabelText('House, street and area'), 'C-2'),
    );
    await pressBackButton();
    expect(screen.getByRole('button', { name: 'Stay here' })).toBeOnTheScreen();
  });

  testOnPlatform('android', 'returns to the previous setup step', async () => {
    await launchApp({ user: { roles: [], storeId: null } });
    await runAndFlush(() => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});
