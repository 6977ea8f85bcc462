export { type CategoryId, GOODS_CATEGORIES } from './categories';
export { getCategoryDisplayName, getItemDisplayName } from './displayNames';
export {
  ILLUSTRATION_NAMES,
  type IllustrationName,
  STORE_TYPE_ILLUSTRATIONS,
} from './illustrationNames';
export { getItemIllustration } from './itemIllustration';
export { STARTER_GOODS, type StarterGood } from './starterGoods';
