export { distanceKm } from './geo';
export { formatRupees, parseRupees } from './money';
export { parsePhone } from './phone';
export { createItemSearch, matchShoppingList } from './search';
