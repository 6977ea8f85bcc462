export const en = {
  search: 'Search this store',
  usual: 'You usually buy',
  otherItems: 'Other items',
  outOfStock: 'Out of stock',
  findElsewhere: 'Find nearby',
  viewPhoto: 'See the photo of {{name}}',
  empty: 'No items here yet',
  emptyHint: 'The shop has not added its items. You can still call it.',
};

export const hi: typeof en = {
  search: 'इस दुकान में खोजें',
  usual: 'आप अक्सर लेते हैं',
  otherItems: 'बाकी सामान',
  outOfStock: 'ख़त्म है',
  findElsewhere: 'पास में ढूँढें',
  viewPhoto: '{{name}} की फ़ोटो देखें',
  empty: 'यहाँ अभी कोई सामान नहीं',
  emptyHint: 'दुकान ने अभी सामान नहीं डाला। आप फ़ोन कर सकते हैं।',
};
