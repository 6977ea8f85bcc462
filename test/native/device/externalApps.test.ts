import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { formatPhone } from '@/domain/phone';
import { useContactActions } from '@/hooks/useContactActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const PHONE = '9876500002';
const POSITION = { lat: 28.57, lng: 77.24 };
const ADDRESS_TEXT = 'Shop 4, Main Market';

function renderContactActions() {
  return renderHook(useContactActions, { wrapper: DialogHost }).result.current;
}

function pressCopy() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Copy' })));
}

test('opens the dialer with the country code', async () => {
  await renderContactActions().callPhone(PHONE);
  expect(openURL).toHaveBeenCalledWith('tel:+919876500002');
});

test("opens the platform's map app", async () => {
  await renderContactActions().showDirections(POSITION, ADDRESS_TEXT);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ android: 'geo:28.57,77.24?q=28.57,77.24', ios: 'maps://?daddr=28.57,77.24' }),
  );
});

test('offers the number to copy when there is no dialer', async () => {
  openURL.mockRejectedValueOnce(new Error('No app handles this URL'));
  const { callPhone } = renderContactActions();
  await act(async () => void callPhone(PHONE));
  expect(screen.getByText(formatPhone(PHONE))).toBeOnTheScreen();
  await pressCopy();
  expect(setStringAsync).toHaveBeenCalledWith(formatPhone(PHONE));
});

test('offers the address to copy when there is no map app', async () => {
  openURL.mockRejectedValueOnce(new Error('No app handles this URL'));
  const { showDirections } = renderContactActions();
  await act(async () => void showDirections(POSITION, ADDRESS_TEXT));
  expect(screen.getByText(ADDRESS_TEXT)).toBeOnTheScreen();
  await pressCopy();
  expect(setStringAsync).toHaveBeenCalledWith(ADDRESS_TEXT);
});
