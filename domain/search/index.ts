export { type CartMatch, matchCartLines } from './cartMatching';
export { createItemSearch, type ItemSearch } from './itemSearch';
export { type ListMatch, matchLineToItem, matchShoppingList } from './listMatching';
export { splitShoppingList } from './listSplitting';
export type { ItemMatch } from './quantities';
