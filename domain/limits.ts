export const DELIVERY_RADIUS_KM = 5;

export const MAX_PRICE_PAISE = 1_000_000;
export const MAX_QUANTITY = 99;
export const MAX_ORDER_LINES = 100;
export const MAX_WAITING_ORDERS = 5;
export const MAX_CATALOGUE_ITEMS = 10_000;

export const MAX_TEXT_LENGTH = {
  personName: 60,
  storeName: 60,
  addressLabel: 30,
  address: 200,
  landmark: 100,
  hours: 60,
  itemName: 120,
  category: 40,
  unit: 30,
  note: 300,
  reason: 200,
  review: 500,
  searchQuery: 100,
  shoppingList: 4000,
} as const;

export const PHOTO_SIZES = {
  full: { pixels: 800, maxBytes: 1_000_000 },
  thumbnail: { pixels: 160, maxBytes: 50_000 },
} as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const MAX_PRICE_LIST_ROWS = 10_000;
export const MAX_PRICE_LIST_BYTES = 5 * 1024 * 1024;

export const MAX_STORES_PER_SEARCH = 30;

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 30;
