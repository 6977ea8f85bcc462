const NOW = Date.now();
const POSITION = { lat: 28.57, lng: 77.24 };

export const USER = {
  id: 'user1',
  phone: '9876500001',
  name: 'Kamla Devi',
  roles: ['customer', 'owner'],
  storeId: 'store1',
  language: 'en',
  largeText: false,
  createdAt: NOW,
};

export const ADDRESS = {
  id: 'address1',
  label: 'Home',
  text: 'B-14, behind the park gate',
  landmark: '',
  contactName: '',
  contactPhone: '',
  isDefault: true,
  ...POSITION,
};

export const STORE = {
  id: USER.storeId,
  ownerId: USER.id,
  name: 'Taaza Sabzi',
  type: 'vegetable',
  phone: '9876500002',
  addressText: 'Shop 4, Main Market',
  isOnline: true,
  offlineUntil: null,
  hours: '',
  openingTimes: null,
  weeklyDayOff: null,
  ratingAvg: 4,
  ratingCount: 1,
  shareSlug: 'taaza-sabzi',
  createdAt: NOW,
  ...POSITION,
};

export const ITEM = {
  id: 'item1',
  name: 'Tomato',
  category: 'Vegetables',
  price: 4000,
  unit: '1 kg',
  photoId: 'photo1',
  inStock: true,
  isLoose: false,
};

const RECEIVED_ORDER = {
  id: 'aaaa0001',
  revision: 1,
  status: 'received',
  rejectReason: null,
  deliveryFailure: null,
  storeId: STORE.id,
  ownerId: USER.id,
  storeName: STORE.name,
  storeType: STORE.type,
  storePhone: STORE.phone,
  customerId: USER.id,
  customerName: USER.name,
  customerPhone: USER.phone,
  contactName: '',
  contactPhone: '',
  addressText: ADDRESS.text,
  landmark: '',
  ...POSITION,
  distanceKm: 0.4,
  isFirstOrder: false,
  lines: [
    {
      itemId: ITEM.id,
      nameSnapshot: ITEM.name,
      unitSnapshot: ITEM.unit,
      priceSnapshot: ITEM.price,
      quantity: 2,
    },
  ],
  removedLines: [],
  total: 2 * ITEM.price,
  paymentMethod: 'cash',
  note: '',
  missingItemPolicy: 'send_rest',
  reviewed: false,
  createdAt: NOW,
  acceptedAt: null,
  expectedAt: null,
  closedAt: null,
};

export const ORDERS = {
  received: RECEIVED_ORDER,
  accepted: { ...RECEIVED_ORDER, id: 'aaaa0002', status: 'accepted', acceptedAt: NOW },
  delivered: {
    ...RECEIVED_ORDER,
    id: 'aaaa0003',
    status: 'delivered',
    acceptedAt: NOW,
    closedAt: NOW,
  },
};

export const REVIEW = {
  id: 'review1',
  orderId: 'aaaa0000',
  storeId: STORE.id,
  customerId: 'user2',
  customerName: 'Ravi',
  stars: 4,
  text: 'Fresh and on time',
  createdAt: NOW,
};

export const BLOCKED_CUSTOMER = {
  storeId: STORE.id,
  customerId: 'user3',
  customerName: 'Mohan Lal',
};
