export const en = {
  title: 'Today’s prices',
  priceOf: 'Price of {{name}}',
  was: 'was {{price}}',
  save_one: 'Save {{count}} change',
  save_other: 'Save {{count}} changes',
  share: 'Share prices',
  moreItems: '…and {{count}} more',
  orderLink: 'Order on Thaila: {{link}}',
  invalidTitle: 'Check these prices',
  invalidMessage: 'Type a price up to ₹10,000 for: {{names}}',
};

export const hi: typeof en = {
  title: 'आज के दाम',
  priceOf: '{{name}} का दाम',
  was: 'पहले {{price}}',
  save_one: '{{count}} बदलाव सेव करें',
  save_other: '{{count}} बदलाव सेव करें',
  share: 'दाम भेजें',
  moreItems: '…और {{count}} सामान',
  orderLink: 'थैला पर मँगाएँ: {{link}}',
  invalidTitle: 'ये दाम देख लें',
  invalidMessage: 'इनका दाम लिखें, ₹10,000 तक: {{names}}',
};
