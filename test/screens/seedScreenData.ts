import { offsetCoordinates } from '@/domain/geo';
import { HOUR_MS } from '@/domain/time';

import { createJpeg } from '../support/images';

export async function seedScreenData(backend, content) {
  const getNearbyPoint = (northKm) => offsetCoordinates(backend.center, northKm, 0);
  const { longItemName, storeNames, addressText, note } = content;
  const items = [
    { name: 'Potato', price: 4000 },
    { name: 'Tomato', price: 2500, unit: '500 g' },
    { name: 'Onion', price: 3500 },
    { name: 'Ginger', price: 1800, unit: '100 g', inStock: false },
    { name: 'Carrot', price: 1000, unit: '250 g' },
    { name: 'Apple', price: 18_000, category: 'Fruits' },
    { name: longItemName, price: 999_950, unit: '1 box', category: 'Dry fruits' },
  ];
  const store = await backend.createStore({
    name: storeNames[0],
    hours: content.hours,
    addressText,
    items,
    ...getNearbyPoint(0.9),
  });
  const otherItems = [
    { name: 'Potato', price: 2200, unit: '500 g' },
    items[1],
    { ...items[3], inStock: true },
  ];
  await backend.createStore({
    name: storeNames[1],
    type: 'general',
    items: otherItems,
    ratingAvg: 4.6,
    ratingCount: 128,
    ...getNearbyPoint(0.4),
  });
  const emptyStore = await backend.createStore({
    name: storeNames[2],
    type: 'meat',
    addressText,
    items: [],
    isOnline: false,
    ...getNearbyPoint(1.2),
  });
  await backend.createStore({
    name: storeNames[3],
    type: 'restaurant',
    items: [],
    ...getNearbyPoint(2.3),
  });
  const jpeg = (await createJpeg(160, 160)).toString('base64');
  await backend.callFunction(store.owner, 'setItemPhoto', {
    itemId: store.items.Apple.id,
    photo: { full: jpeg, thumbnail: jpeg },
  });

  const address = {
    label: content.addressLabels[0],
    text: addressText,
    landmark: content.landmark,
  };
  const customer = await backend.createCustomer({ name: content.customerName, address });
  const parentAddress = await backend.createAddress(customer, {
    ...address,
    label: content.addressLabels[1],
    contactName: content.contactName,
    contactPhone: '9876501234',
    isDefault: false,
  });
  const remoteCustomer = await backend.createCustomer({
    name: content.contactName,
    address: { ...address, ...getNearbyPoint(-7) },
  });
  await backend.db
    .doc(`blockedCustomers/${store.id}_${remoteCustomer.id}`)
    .set({ storeId: store.id, customerId: remoteCustomer.id, customerName: content.contactName });

  const createOrder = (options) => backend.createOrder(customer, store, options);
  const reviewed = await createOrder({ status: 'delivered' });
  await backend.callFunction(customer, 'submitReview', {
    orderId: reviewed.id,
    stars: 4,
    text: content.review,
  });
  const delivered = await createOrder({ status: 'delivered' });
  const rejected = await createOrder({
    status: 'rejected',
    quantities: { Potato: 2, Tomato: 1, Carrot: 3 },
  });
  const failed = await createOrder({ status: 'accepted' });
  await backend.callFunction(store.owner, 'recordDeliveryFailure', {
    orderId: failed.id,
    reason: 'nobody_home',
  });
  const accepted = await createOrder({
    status: 'accepted',
    quantities: { Potato: 2, Carrot: 3, Onion: 1, [longItemName]: 12 },
    note,
    addressId: parentAddress.id,
  });
  await backend.callFunction(store.owner, 'reduceOrderLine', {
    orderId: accepted.id,
    itemId: store.items.Onion.id,
    quantity: 0,
    markOutOfStock: false,
  });
  const received = await createOrder({ note, missingItemPolicy: 'call_me' });
  await backend.db
    .doc(`orders/${received.id}`)
    .update({ createdAt: Date.now() - 3 * HOUR_MS, isFirstOrder: true });

  return {
    store,
    emptyStore,
    parentAddress,
    orders: { received, accepted, delivered, rejected, failed },
    users: {
      signedOut: null,
      newUser: await backend.createUser(),
      customer,
      remoteCustomer,
      owner: store.owner,
      newOwner: emptyStore.owner,
    },
  };
}
