import { expect, test } from '@jest/globals';

import { getClientIpAddress, getNetworkKey } from '@/functions/auth/ipAddress';

test('ignores the X-Forwarded-For entries that the client supplied', () => {
  const request = { headers: { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' }, socket: {} };

  expect(getClientIpAddress(request)).toBe('203.0.113.7');
});

test('uses the peer address without X-Forwarded-For', () => {
  expect(getClientIpAddress({ headers: {}, socket: { remoteAddress: '192.0.2.1' } })).toBe(
    '192.0.2.1',
  );
});

test.each([
  ['203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff::9'],
  ['', 'not an address'],
])('"%s" and "%s" share a limit', (first, second) => {
  expect(getNetworkKey(first)).toBe(getNetworkKey(second));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
])('"%s" and "%s" have separate limits', (first, second) => {
  expect(getNetworkKey(first)).not.toBe(getNetworkKey(second));
});
