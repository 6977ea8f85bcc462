export const en = {
  title: 'Your items',
  search: 'Search your items',
  addItems: 'Add items',
  inStock: '{{name}} in stock',
  empty: 'No items yet',
  emptyHint: 'Add what you sell, so that customers can order it.',
};

export const hi: typeof en = {
  title: 'आपका सामान',
  search: 'अपना सामान खोजें',
  addItems: 'सामान जोड़ें',
  inStock: '{{name}} दुकान में है',
  empty: 'अभी कोई सामान नहीं',
  emptyHint: 'जो बेचते हैं वह जोड़ें, ताकि ग्राहक मँगा सकें।',
};
