import { TEST_PORTS } from '../emulators/testPorts';

const BACKEND_PORTS = [TEST_PORTS.auth, TEST_PORTS.firestore, TEST_PORTS.functions];

export function isBackendUrl(url) {
  return BACKEND_PORTS.includes(Number(url.port));
}

export function getFunctionPattern(name) {
  return `**/asia-south1/${name}`;
}

/** Makes calls to the function `name` fail without reaching it. Resolves to a function that undoes this. */
export async function blockFunction(page, name) {
  await page.route(getFunctionPattern(name), (route) => route.abort());
  return () => page.unroute(getFunctionPattern(name));
}

/** Lets the next call to the function `name` run, and drops its reply. */
export function dropNextReply(page, name) {
  return page.route(getFunctionPattern(name), (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}
