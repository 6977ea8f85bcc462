export const en = {
  title: 'Try another store',
  storesHeading: 'These stores have your items',
  hasAll_one: 'Has your item',
  hasAll_other: 'All {{count}} items',
  hasSome: '{{matchedCount}} of {{lineCount}}: no {{names}}',
  substitutions: '{{count}} in another brand or size',
  moveHere: 'Move my cart here',
  none: 'No open store nearby has these',
  noneHint: 'Try again later, when more stores are open.',
};

export const hi: typeof en = {
  title: 'दूसरी दुकान देखें',
  storesHeading: 'इन दुकानों में आपका सामान है',
  hasAll_one: 'आपका सामान है',
  hasAll_other: 'पूरे {{count}} सामान',
  hasSome: '{{lineCount}} में से {{matchedCount}}: {{names}} नहीं',
  substitutions: '{{count}} का ब्रांड या नाप अलग है',
  moveHere: 'मेरा थैला यहाँ लाएँ',
  none: 'पास की किसी खुली दुकान में ये नहीं हैं',
  noneHint: 'थोड़ी देर बाद देखें, जब और दुकानें खुलें।',
};
