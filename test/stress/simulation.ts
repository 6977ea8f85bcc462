import { range } from 'es-toolkit';

const ITEMS_PER_STORE = 12;
const GRPC_ABORTED = 10;

/** Creates the users and stores of a run, and the log of what their devices sent and received. */
export async function createSimulation(backend, { customerCount, ownerCount }) {
  const items = range(ITEMS_PER_STORE).map((index) => ({
    name: `Item ${index}`,
    price: 1000 + index * 125,
  }));
  return {
    backend,
    customers: await Promise.all(range(customerCount).map(() => backend.createCustomer())),
    stores: await Promise.all(range(ownerCount).map(() => backend.createStore({ items }))),
    /** Every order request sent, by request id. */
    requests: new Map(),
    /** Request ids that were voided or refused, and so must have no order. */
    refusedRequestIds: new Set(),
    /** Every order that a reply contained. */
    acknowledgedOrders: [],
    /** The highest acknowledged revision of each order, by order id. */
    latestOrders: new Map(),
    acknowledgedReviews: [],
    /** Paths of the blocks and stores that a running operation has restricted. */
    restrictedPaths: new Set(),
    replyCounts: {},
    violations: [],
  };
}

export function acknowledgeOrder(simulation, order) {
  simulation.acknowledgedOrders.push(order);
  const knownRevision = simulation.latestOrders.get(order.id)?.revision ?? 0;
  if (order.revision > knownRevision) simulation.latestOrders.set(order.id, order);
}

/** The emulator reports a lock timeout as ABORTED on a commit, and as a closed transaction on a read. */
function isLockTimeout(error) {
  return error.code === GRPC_ABORTED || error.details === 'Transaction is invalid or closed.';
}

/** Invokes a callable and counts its reply. A call that fails on a lock timeout is `aborted`. */
export async function sendCall(simulation, userId, name, data) {
  const result = await simulation.backend
    .getCallResult({ id: userId }, name, data)
    .catch((error) => {
      if (isLockTimeout(error)) return { ok: false, error: { code: 'aborted' } };
      simulation.violations.push(`${name} threw an internal error: ${error.message}`);
      return { ok: false, error: { code: 'internal' } };
    });
  const outcome = result.ok ? 'ok' : result.error.code;
  simulation.replyCounts[outcome] = (simulation.replyCounts[outcome] ?? 0) + 1;
  return result;
}

/** Runs `send` under the network `fault`, and returns the replies that reach the device. */
export async function sendWithFault(fault, send) {
  switch (fault) {
    case 'droppedReply':
      await send();
      return [];
    case 'sequentialRepeat':
      return [await send(), await send()];
    case 'concurrentRepeat':
      return Promise.all([send(), send()]);
    default:
      return [await send()];
  }
}
