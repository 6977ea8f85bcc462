export { GOODS_CATEGORIES } from './categories';
export { getCategoryDisplayName, getItemDisplayName } from './displayNames';
export { ILLUSTRATION_NAMES, STORE_TYPE_ILLUSTRATIONS } from './illustrationNames';
export { getItemIllustration } from './itemIllustration';
export { STARTER_GOODS, type StarterGood } from './starterGoods';
