import { getPorts } from './settings';

export const TEST_PORTS = getPorts(Number(process.env.TEST_PORT_OFFSET ?? 10_000));
export const APP_URL = `http://localhost:${TEST_PORTS.app}`;
