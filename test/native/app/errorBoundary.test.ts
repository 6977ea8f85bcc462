import { beforeEach, expect, jest, test } from '@jest/globals';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, screen } from '@testing-library/react-native';

import { StoreCard } from '@/components/stores/StoreCard';

import { launchApp, runAndFlush, setUpProductionEntry } from '../support/productionApp';

jest.mock('@/components/stores/StoreCard', () => ({ StoreCard: jest.fn() }));

const RENDER_ERROR = new Error('StoreCard failed to render');

setUpProductionEntry();

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  StoreCard.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await launchApp();
});

test('reports a render error to Crashlytics', () => {
  expect(recordError).toHaveBeenCalledWith(getCrashlytics(), RENDER_ERROR);
});

test('retrying from the crash screen restores the app', async () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  StoreCard.mockReset();
  await runAndFlush(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.getByText('1 store within 5 km')).toBeOnTheScreen();
});
