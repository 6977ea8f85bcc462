import type { ItemDetails } from '@/domain/catalogue/item';
import type { StoreType } from '@/domain/stores/store';

function defineItems(
  category: string,
  unit: string,
  rupeesByName: Record<string, number>,
): ItemDetails[] {
  return Object.entries(rupeesByName).map(([name, rupees]) => ({
    name,
    category,
    unit,
    price: rupees * 100,
  }));
}

export const SAMPLE_CATALOGUES: Record<StoreType, ItemDetails[]> = {
  vegetable: [
    ...defineItems('Vegetables', '1 kg', { Potato: 40, Onion: 35 }),
    ...defineItems('Vegetables', '100 g', { Garlic: 24, Ginger: 18, 'Green Chilli': 10 }),
    ...defineItems('Vegetables', '500 g', { Tomato: 25, Carrot: 30, Brinjal: 25, Cucumber: 20 }),
    ...defineItems('Vegetables', '250 g', { Capsicum: 22, 'Green Peas': 20, 'Sweet Potato': 15 }),
    ...defineItems('Leafy greens', '1 bunch', { Spinach: 20, Coriander: 10, Mint: 10 }),
    ...defineItems('Fruits', '1 kg', { Apple: 180, Orange: 90, Mango: 140, Grapes: 120 }),
    ...defineItems('Fruits', '1 dozen', { Banana: 60 }),
    ...defineItems('Fruits', '1 piece', { Lemon: 5, Coconut: 45, Pineapple: 90 }),
  ],
  general: [
    ...defineItems('Dairy', '500 ml', { Milk: 29 }),
    ...defineItems('Dairy', '200 g', { Paneer: 90, Curd: 25, Butter: 118 }),
    ...defineItems('Dairy', '6 pieces', { Eggs: 45 }),
    ...defineItems('Bakery', '1 packet', { Bread: 45, Rusk: 40 }),
    ...defineItems('Grains and flour', '1 kg', {
      Rice: 58,
      'Basmati Rice': 125,
      Atta: 46,
      Besan: 96,
    }),
    ...defineItems('Pulses', '500 g', { 'Toor Dal': 82, 'Moong Dal': 64, Rajma: 78 }),
    ...defineItems('Cooking essentials', '1 kg', { Sugar: 46, Salt: 26 }),
    ...defineItems('Cooking essentials', '1 litre', { 'Mustard Oil': 165, Ghee: 620 }),
    ...defineItems('Drinks', '250 g', { Tea: 135, Coffee: 210 }),
    ...defineItems('Snacks', '1 packet', { Biscuits: 30, 'Potato Chips': 20, Noodles: 15 }),
    ...defineItems('Personal care', '1 piece', { Soap: 38, Toothpaste: 62 }),
    ...defineItems('Vegetables', '500 g', { Potato: 22, Onion: 20, Tomato: 28 }),
  ],
  meat: [
    ...defineItems('Chicken', '500 g', {
      Chicken: 130,
      'Boneless Chicken': 210,
      'Chicken Wings': 140,
      'Chicken Liver': 80,
    }),
    ...defineItems('Mutton', '500 g', { Mutton: 420, 'Mutton Keema': 450 }),
    ...defineItems('Fish', '500 g', { Rohu: 140, Pomfret: 480, Prawns: 350 }),
    ...defineItems('Eggs', '1 dozen', { Eggs: 84 }),
  ],
  restaurant: [
    ...defineItems('Meals', '1 plate', {
      'Veg Thali': 120,
      'Rajma Chawal': 90,
      'Veg Biryani': 140,
      'Chicken Biryani': 190,
    }),
    ...defineItems('Curries', '1 plate', {
      'Dal Makhani': 150,
      'Palak Paneer': 180,
      'Butter Chicken': 260,
    }),
    ...defineItems('Breads', '1 piece', { Roti: 10, 'Butter Naan': 35, 'Aloo Paratha': 45 }),
    ...defineItems('Snacks', '1 plate', { Momos: 70, 'Masala Dosa': 90, Idli: 50 }),
    ...defineItems('Drinks', '1 glass', { Lassi: 45, 'Masala Chai': 20 }),
  ],
};
