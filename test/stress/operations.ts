import { DELIVERY_FAILURE_REASONS } from '@/domain/orders/order';
import { getBlockedCustomerId } from '@/domain/stores/blockedCustomer';

import { acknowledgeOrder, sendCall, sendWithFault } from './simulation';

function selectElement(elements, randomIndex) {
  return elements[randomIndex % elements.length];
}

function selectParties(simulation, step) {
  return {
    customer: selectElement(simulation.customers, step.customerIndex),
    store: selectElement(simulation.stores, step.storeIndex),
  };
}

/** Selects an order last seen in one of `statuses`, or in any status if the step's view is stale. */
function selectOrder(simulation, step, statuses) {
  const orders = [...simulation.latestOrders.values()].filter(
    (order) => step.hasStaleView || statuses.includes(order.status),
  );
  return selectElement(orders, step.orderIndex);
}

function createOrderRequest(simulation, step) {
  const { customer, store } = selectParties(simulation, step);
  const quantitiesByName = Object.fromEntries(
    step.quantities.map((quantity, offset) => [
      selectElement(Object.keys(store.items), step.itemIndex + offset),
      quantity,
    ]),
  );
  const request = simulation.backend.buildOrderRequest(customer, store, quantitiesByName);
  // The note links an order to its request independently of how the server derives order ids.
  request.note = request.requestId;
  simulation.requests.set(request.requestId, request);
  return { customer, request };
}

async function resolveOrderRequest(simulation, customer, { requestId }) {
  const reply = await sendCall(simulation, customer.id, 'resolveOrderRequest', { requestId });
  if (!reply.ok) return;
  if (reply.value) acknowledgeOrder(simulation, reply.value);
  else simulation.refusedRequestIds.add(requestId);
}

async function sendOrderCall(simulation, step, userId, name, data) {
  const replies = await sendWithFault(step.fault, () => sendCall(simulation, userId, name, data));
  for (const reply of replies) if (reply.ok) acknowledgeOrder(simulation, reply.value);
  return replies;
}

async function placeOrder(simulation, step) {
  const { customer, request } = createOrderRequest(simulation, step);
  const replies = await sendOrderCall(simulation, step, customer.id, 'placeOrder', request);
  if (replies.length === 0) await resolveOrderRequest(simulation, customer, request);
  else if (replies.every((reply) => !reply.ok)) simulation.refusedRequestIds.add(request.requestId);
}

/** The device times out and resolves the request while the server is still processing it. */
async function placeOrderWithTimeout(simulation, step) {
  const { customer, request } = createOrderRequest(simulation, step);
  await Promise.all([
    sendCall(simulation, customer.id, 'placeOrder', request),
    resolveOrderRequest(simulation, customer, request),
  ]);
}

function createStatusOperation(fromStatus, status, actorField) {
  return async (simulation, step) => {
    const order = selectOrder(simulation, step, [fromStatus]);
    if (!order) return placeOrder(simulation, step);
    const data = { orderId: order.id, status, reason: 'closing_now' };
    await sendOrderCall(simulation, step, order[actorField], 'updateOrderStatus', data);
  };
}

const acceptOrder = createStatusOperation('received', 'accepted', 'ownerId');
const rejectOrder = createStatusOperation('received', 'rejected', 'ownerId');
const cancelOrder = createStatusOperation('received', 'cancelled', 'customerId');
const deliverOrder = createStatusOperation('accepted', 'delivered', 'ownerId');

async function raceAcceptAndCancel(simulation, step) {
  await Promise.all([acceptOrder(simulation, step), cancelOrder(simulation, step)]);
}

async function deliverAsCustomer(simulation, step) {
  const order = selectOrder(simulation, step, ['accepted']);
  if (!order) return placeOrder(simulation, step);
  const data = { orderId: order.id, status: 'delivered' };
  const reply = await sendCall(simulation, order.customerId, 'updateOrderStatus', data);
  if (reply.ok) simulation.violations.push(`The customer marked order ${order.id} delivered`);
}

async function reduceLine(simulation, step) {
  const order = selectOrder(simulation, step, ['received', 'accepted']);
  if (!order) return placeOrder(simulation, step);
  const { itemId, quantity } = selectElement(order.lines, step.itemIndex);
  await sendOrderCall(simulation, step, order.ownerId, 'reduceOrderLine', {
    orderId: order.id,
    itemId,
    quantity: quantity - 1,
    markOutOfStock: !step.inStock,
  });
}

async function recordDeliveryFailure(simulation, step) {
  const order = selectOrder(simulation, step, ['accepted']);
  if (!order) return placeOrder(simulation, step);
  await sendOrderCall(simulation, step, order.ownerId, 'recordDeliveryFailure', {
    orderId: order.id,
    reason: selectElement(DELIVERY_FAILURE_REASONS, step.itemIndex),
  });
}

async function submitReview(simulation, step) {
  const order = selectOrder(simulation, step, ['delivered']);
  if (!order) return placeOrder(simulation, step);
  const review = { orderId: order.id, stars: step.stars, text: '' };
  const replies = await sendWithFault(step.fault, () =>
    sendCall(simulation, order.customerId, 'submitReview', review),
  );
  for (const reply of replies) if (reply.ok) simulation.acknowledgedReviews.push(review);
}

async function editItem(simulation, step, fields) {
  const { store } = selectParties(simulation, step);
  const item = selectElement(Object.values(store.items), step.itemIndex);
  await simulation.backend.updateItem(item, fields);
  Object.assign(item, fields);
}

/** Applies a restriction on `path`, sends an order that it must prevent, and removes it. */
async function placeRestrictedOrder(simulation, step, { path, apply, remove }) {
  if (simulation.restrictedPaths.has(path)) return placeOrder(simulation, step);
  simulation.restrictedPaths.add(path);
  const documentRef = simulation.backend.db.doc(path);
  await apply(documentRef);
  const { customer, request } = createOrderRequest(simulation, step);
  simulation.refusedRequestIds.add(request.requestId);
  await sendCall(simulation, customer.id, 'placeOrder', request);
  await remove(documentRef);
  simulation.restrictedPaths.delete(path);
}

function blockCustomer(simulation, step) {
  const { customer, store } = selectParties(simulation, step);
  const block = { storeId: store.id, customerId: customer.id, customerName: customer.name };
  return placeRestrictedOrder(simulation, step, {
    path: `blockedCustomers/${getBlockedCustomerId(store.id, customer.id)}`,
    apply: (blockRef) => blockRef.set(block),
    remove: (blockRef) => blockRef.delete(),
  });
}

function takeStoreOffline(simulation, step) {
  return placeRestrictedOrder(simulation, step, {
    path: `stores/${selectParties(simulation, step).store.id}`,
    apply: (storeRef) => storeRef.update({ isOnline: false }),
    remove: (storeRef) => storeRef.update({ isOnline: true }),
  });
}

const editPrice = (simulation, step) => editItem(simulation, step, { price: step.price });
const editStock = (simulation, step) => editItem(simulation, step, { inStock: step.inStock });

/** An operation that finds no order to act on places one instead. */
export const OPERATIONS = {
  placeOrder: { weight: 30, run: placeOrder },
  placeOrderWithTimeout: { weight: 2, run: placeOrderWithTimeout },
  acceptOrder: { weight: 14, run: acceptOrder },
  rejectOrder: { weight: 3, run: rejectOrder },
  cancelOrder: { weight: 3, run: cancelOrder },
  raceAcceptAndCancel: { weight: 2, run: raceAcceptAndCancel },
  deliverOrder: { weight: 11, run: deliverOrder },
  deliverAsCustomer: { weight: 1, run: deliverAsCustomer },
  reduceLine: { weight: 8, run: reduceLine },
  recordDeliveryFailure: { weight: 4, run: recordDeliveryFailure },
  submitReview: { weight: 8, run: submitReview },
  editPrice: { weight: 5, run: editPrice },
  editStock: { weight: 6, run: editStock },
  blockCustomer: { weight: 2, run: blockCustomer },
  takeStoreOffline: { weight: 1, run: takeStoreOffline },
};
