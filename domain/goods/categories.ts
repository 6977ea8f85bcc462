import type { Language } from '../language';
import type { IllustrationName } from './illustrationNames';

interface GoodsCategory {
  names: Record<Language, string>;
  /** Shown for goods without their own illustration, so it must not depict a different good. */
  illustration: IllustrationName;
}

function defineCategory(en: string, hi: string, illustration: IllustrationName): GoodsCategory {
  return { names: { en, hi }, illustration };
}

export const GOODS_CATEGORIES = {
  vegetables: defineCategory('Vegetables', 'सब्ज़ियाँ', 'basket'),
  greens: defineCategory('Leafy greens', 'हरी पत्तेदार सब्ज़ियाँ', 'leafy-green'),
  fruits: defineCategory('Fruits', 'फल', 'basket'),
  dairy: defineCategory('Dairy', 'डेयरी', 'glass-of-milk'),
  bakery: defineCategory('Bakery', 'बेकरी', 'bread'),
  grains: defineCategory('Grains and flour', 'अनाज और आटा', 'sheaf-of-rice'),
  pulses: defineCategory('Pulses', 'दालें', 'beans'),
  oils: defineCategory('Oils', 'तेल', 'jar'),
  essentials: defineCategory('Cooking essentials', 'रसोई का सामान', 'jar'),
  spices: defineCategory('Spices', 'मसाले', 'jar'),
  dryFruits: defineCategory('Dry fruits', 'मेवे', 'jar'),
  snacks: defineCategory('Snacks', 'स्नैक्स', 'shopping-bags'),
  packaged: defineCategory('Packaged food', 'पैकेट का खाना', 'shopping-bags'),
  drinks: defineCategory('Drinks', 'पेय', 'cup-with-straw'),
  personalCare: defineCategory('Personal care', 'निजी देखभाल', 'lotion-bottle'),
  cleaning: defineCategory('Cleaning', 'सफ़ाई', 'bubbles'),
  household: defineCategory('Household', 'घर का सामान', 'shopping-bags'),
  eggs: defineCategory('Eggs', 'अंडे', 'egg'),
  chicken: defineCategory('Chicken', 'चिकन', 'poultry-leg'),
  mutton: defineCategory('Mutton', 'मटन', 'goat'),
  fish: defineCategory('Fish', 'मछली', 'fish'),
  curries: defineCategory('Main course', 'मुख्य भोजन', 'curry-rice'),
  breads: defineCategory('Indian breads', 'रोटियाँ', 'flatbread'),
  riceDishes: defineCategory('Rice dishes', 'चावल के व्यंजन', 'curry-rice'),
  quickBites: defineCategory('Quick bites', 'नाश्ता', 'fork-and-knife-with-plate'),
  sweets: defineCategory('Sweets', 'मिठाई', 'fork-and-knife-with-plate'),
  sides: defineCategory('Drinks and sides', 'पेय और सलाद', 'fork-and-knife-with-plate'),
};

export type CategoryId = keyof typeof GOODS_CATEGORIES;
