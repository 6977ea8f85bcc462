export const en = {
  stores: 'Stores',
  orders: 'Orders',
  items: 'Items',
  store: 'Store',
  profile: 'Profile',
};

export const hi: typeof en = {
  stores: 'दुकानें',
  orders: 'ऑर्डर',
  items: 'सामान',
  store: 'दुकान',
  profile: 'खाता',
};
