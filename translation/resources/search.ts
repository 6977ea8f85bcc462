export const en = {
  suggestions: 'Suggestions',
  noMatches: 'Nothing found for “{{query}}”',
  noMatchesHint: 'Try another name, in Hindi or English.',
  scope_one: 'Searched the nearest open store.',
  scope_other: 'Searched the nearest {{count}} open stores.',
  moreStores: 'Search more stores',
  moreNamedStores: 'More stores with this name',
};

export const hi: typeof en = {
  suggestions: 'सुझाव',
  noMatches: '“{{query}}” नहीं मिला',
  noMatchesHint: 'हिंदी या अंग्रेज़ी में कोई और नाम लिखें।',
  scope_one: 'सबसे पास की खुली दुकान में खोजा।',
  scope_other: 'सबसे पास की {{count}} खुली दुकानों में खोजा।',
  moreStores: 'और दुकानों में खोजें',
  moreNamedStores: 'इस नाम की और दुकानें',
};
