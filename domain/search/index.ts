export { matchCartLines } from './cartMatching';
export { createItemSearch, type ItemSearch } from './itemSearch';
export { type ListMatch, matchLineToItem, matchShoppingList } from './listMatching';
export { splitShoppingList } from './listSplitting';
