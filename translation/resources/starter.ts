export const en = {
  title: 'Common goods',
  open: 'Pick from common goods',
  hint: 'Tick what you sell and type your price.',
  search: 'Search goods',
  add_one: 'Add {{count}} item',
  add_other: 'Add {{count}} items',
  allAdded: 'You have added all of these',
};

export const hi: typeof en = {
  title: 'रोज़ का सामान',
  open: 'रोज़ के सामान में से चुनें',
  hint: 'जो बेचते हैं उसे टिक करें और अपना दाम लिखें।',
  search: 'सामान खोजें',
  add_one: '{{count}} सामान जोड़ें',
  add_other: '{{count}} सामान जोड़ें',
  allAdded: 'आप ये सब जोड़ चुके हैं',
};
