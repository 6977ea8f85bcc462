import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeSharing } from '@/services/native/nativeSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('shares text through the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await nativeSharing.shareText('Order from my store');
  expect(share).toHaveBeenCalledWith({ message: 'Order from my store' });
});

test('shares a captured view as a PNG file URL', async () => {
  captureRef.mockResolvedValue(
    Platform.select({ android: 'file:///cache/qr.png', ios: '/cache/qr.png' }),
  );
  await nativeSharing.shareViewImage({});
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/qr.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('writes a CSV file before sharing it', async () => {
  await nativeSharing.shareCsvFile('prices.csv', 'आलू,30');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('आलू,30');
});

test('shares a poster as an A4 PDF', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/poster.pdf' });
  await nativeSharing.printHtml('<h1>Store</h1>');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<h1>Store</h1>',
    width: 595,
    height: 842,
  });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/poster.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
