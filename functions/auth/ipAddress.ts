import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Google's front end appends the peer's address to X-Forwarded-For; earlier entries are the client's claim. */
export function getClientIpAddress(request: IncomingMessage): string {
  const forwardedAddress = request.headers['x-forwarded-for']?.toString().split(',').at(-1);
  return forwardedAddress?.trim() ?? request.socket.remoteAddress ?? '';
}

/** Returns the rate-limit key of `ipAddress`: all of IPv4, or the /64 that one IPv6 device controls. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
