export const PROJECT_ID = 'demo-thaila';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_APP_PORT = 8081;

/** `npm run dev` uses offset 0. The tests use another, so that both can run at once. */
export function getPorts(offset: number) {
  return {
    app: DEV_APP_PORT + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebsocket: 9150 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
  };
}
export type Ports = ReturnType<typeof getPorts>;

/** Returns the contents of the emulators' firebase.json. `rulesPath` must be absolute. */
export function createEmulatorConfig(host: string, ports: Ports, rulesPath: string) {
  return {
    firestore: { rules: rulesPath },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Test suites isolate their data under separate project ids.
      singleProjectMode: false,
    },
  };
}
