import { groupBy, isEqual, keyBy, range, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { MAX_WAITING_ORDERS } from '@/domain/limits';

// Restated from the specification, so that an error in ORDER_TRANSITIONS is detected.
const NEXT_STATUS_BY_EVENT = {
  none: { received: 'received' },
  received: {
    accepted: 'accepted',
    rejected: 'rejected',
    cancelled: 'cancelled',
    line_reduced: 'received',
  },
  accepted: { delivered: 'delivered', line_reduced: 'accepted', delivery_failed: 'accepted' },
};
const CUSTOMER_EVENTS = ['received', 'cancelled'];

async function readFinalState(backend) {
  const [orders, notifications, reviews, stores, activities] = await Promise.all(
    ['orders', 'notificationRequests', 'reviews', 'stores', 'customerActivity'].map((name) =>
      backend.listDocuments(name),
    ),
  );
  const notificationsByOrderId = groupBy(
    notifications.map((entry) => ({ ...entry, revision: Number(entry.id.split('_')[1]) })),
    (notification) => notification.orderId,
  );
  return {
    orders,
    notifications,
    reviews,
    stores,
    activities,
    ordersById: keyBy(orders, (order) => order.id),
    getHistory: (order) => sortBy(notificationsByOrderId[order.id] ?? [], ['revision']),
  };
}

function replayEvents(history) {
  return history.reduce((status, { event }) => NEXT_STATUS_BY_EVENT[status]?.[event], 'none');
}

function matchesRequest(order, request) {
  const allLines = [...order.lines, ...order.removedLines];
  return request.lines.every(({ itemId, price, quantity }) => {
    const lines = allLines.filter((line) => line.itemId === itemId);
    return (
      sumBy(lines, (line) => line.quantity) === quantity &&
      lines.every((line) => line.priceSnapshot === price)
    );
  });
}

function hasOneNotificationPerChange(order, history) {
  return (
    isEqual(
      history.map(({ revision }) => revision),
      range(1, order.revision + 1),
    ) &&
    history.every(
      ({ event, recipientId }) =>
        recipientId === (CUSTOMER_EVENTS.includes(event) ? order.ownerId : order.customerId),
    )
  );
}

function hasMeanRating(store, allReviews) {
  const reviews = allReviews.filter((review) => review.storeId === store.id);
  const mean = reviews.length > 0 ? sumBy(reviews, ({ stars }) => stars) / reviews.length : 0;
  return store.ratingCount === reviews.length && store.ratingAvg === mean;
}

/** Each invariant returns the documents that violate it. */
const INVARIANTS = {
  'one order per request': ({ orders }) =>
    Object.values(groupBy(orders, (order) => order.note)).flatMap((group) => group.slice(1)),

  'no order for a refused, voided, blocked or offline request': (
    { orders },
    { refusedRequestIds },
  ) => orders.filter((order) => refusedRequestIds.has(order.note)),

  'every acknowledged order is present': ({ ordersById }, { acknowledgedOrders }) =>
    acknowledgedOrders.filter(({ id, revision }) => (ordersById[id]?.revision ?? 0) < revision),

  'total is the sum of the lines': ({ orders }, { acknowledgedOrders }) =>
    [...orders, ...acknowledgedOrders].filter(
      ({ lines, total }) =>
        lines.length === 0 || total !== sumBy(lines, (line) => line.priceSnapshot * line.quantity),
    ),

  'total never rises': ({ ordersById }, { acknowledgedOrders }) =>
    acknowledgedOrders.filter(({ id, total }) => ordersById[id]?.total > total),

  'prices and quantities are those requested': ({ orders }, { requests }) =>
    orders.filter((order) => !matchesRequest(order, requests.get(order.note))),

  'only allowed transitions': ({ orders, getHistory }, { acknowledgedOrders }) =>
    [...orders, ...acknowledgedOrders].filter(
      (order) => replayEvents(getHistory(order).slice(0, order.revision)) !== order.status,
    ),

  'one notification request per change': ({ orders, getHistory }) =>
    orders.filter((order) => !hasOneNotificationPerChange(order, getHistory(order))),

  'rating is the mean of the reviews': ({ stores, reviews }) =>
    stores.filter((store) => !hasMeanRating(store, reviews)),

  'only delivered orders have a review': ({ reviews, ordersById }) =>
    reviews.filter(({ orderId }) => ordersById[orderId]?.status !== 'delivered'),

  'every acknowledged review is present': ({ reviews }, { acknowledgedReviews }) =>
    acknowledgedReviews
      .filter(
        ({ orderId, stars }) =>
          !reviews.some((review) => review.orderId === orderId && review.stars === stars),
      )
      .map(({ orderId }) => ({ id: orderId })),

  'waiting orders are tracked and within the limit': ({ activities, orders }) =>
    activities.filter(({ id, waitingOrderIds }) => {
      const expectedIds = orders
        .filter((order) => order.customerId === id && order.status === 'received')
        .map((order) => order.id);
      return (
        expectedIds.length > MAX_WAITING_ORDERS ||
        !isEqual(new Set(waitingOrderIds), new Set(expectedIds))
      );
    }),
};

/** Compares the database with the log in `simulation`. */
export async function checkInvariants(simulation) {
  const state = await readFinalState(simulation.backend);
  const violations = Object.entries(INVARIANTS).flatMap(([name, findViolations]) =>
    uniqBy(findViolations(state, simulation), ({ id }) => id).map(({ id }) => `${name}: ${id}`),
  );
  return { state, violations: [...simulation.violations, ...violations] };
}
