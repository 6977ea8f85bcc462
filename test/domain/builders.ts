export function buildItem(fields = {}) {
  return {
    id: 'potato',
    name: 'Potato',
    category: 'Vegetables',
    price: 4000,
    unit: '1 kg',
    photoId: null,
    inStock: true,
    isLoose: false,
    ...fields,
  };
}

export function buildOrderLine(item, quantity) {
  return {
    itemId: item.id,
    nameSnapshot: item.name,
    unitSnapshot: item.unit,
    priceSnapshot: item.price,
    quantity,
  };
}

export const POTATO = buildItem();
export const TOMATO = buildItem({ id: 'tomato', name: 'Tomato', price: 2500, unit: '500 g' });
