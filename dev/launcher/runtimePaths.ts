import path from 'node:path';

import { BUILD_DIRECTORY } from '@/scripts/paths';
import type { Ports } from '@/test/emulators/settings';

export function getRuntimeDirectory(ports: Ports): string {
  return path.join(BUILD_DIRECTORY, `emulators-${ports.hub}`);
}

export function getEmulatorLogPath(ports: Ports): string {
  return path.join(getRuntimeDirectory(ports), 'output.log');
}
