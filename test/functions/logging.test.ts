import { once } from 'node:events';
import path from 'node:path';

import { beforeAll, expect, test } from '@jest/globals';
import execa from 'execa';

import { getAdminEnvironment } from '@/dev/launcher/adminEnvironment';

import { TEST_PORTS } from '../emulators/testPorts';

let report;
let log;
beforeAll(async () => {
  const child = execa.node(path.join(__dirname, 'support/runFailingCalls.ts'), {
    nodeOptions: ['--import', 'tsx'],
    env: getAdminEnvironment(TEST_PORTS),
    all: true,
  });
  [[report], { all: log }] = await Promise.all([once(child, 'message'), child]);
});

test('failures are logged by operation', () => {
  expect(log).toContain('SmsSender.send failed');
  expect(log).toContain('placeOrder failed');
});

test('the log has no code, phone, name or address, even when an error quotes them', () => {
  expect(report.personalValues.filter((value) => log.includes(value))).toEqual([]);
});

test('the client receives no detail of an internal error', () => {
  expect(report.clientError).toEqual({
    status: 'INTERNAL',
    message: 'placeOrder failed',
    details: { code: 'unexpected' },
  });
});
