export const en = {
  details: 'Store details',
  storeName: 'Store name',
  storePhone: 'Number for customers to call',
  storeAddress: 'Shop number, street and area',
  takingOrders: 'Taking orders',
  availability: {
    open: 'Online, taking orders',
    offline: 'Store offline',
    closed: 'Closed until {{time}}',
  },
  offlineHint: 'Your store is not taking new orders.',
  goOnline: 'Start taking orders',
  offlineUntilTomorrow: 'Offline until tomorrow',
  exportItems: 'Export price list',
};

export const hi: typeof en = {
  details: 'दुकान की जानकारी',
  storeName: 'दुकान का नाम',
  storePhone: 'ग्राहक किस नंबर पर फ़ोन करें',
  storeAddress: 'दुकान नंबर, गली और इलाक़ा',
  takingOrders: 'ऑर्डर ले रहे हैं',
  availability: {
    open: 'दुकान खुली है',
    offline: 'दुकान बंद है',
    closed: '{{time}} तक बंद',
  },
  offlineHint: 'आपकी दुकान नए ऑर्डर नहीं ले रही।',
  goOnline: 'ऑर्डर लेना शुरू करें',
  offlineUntilTomorrow: 'कल तक बंद करें',
  exportItems: 'रेट लिस्ट की फ़ाइल लें',
};
