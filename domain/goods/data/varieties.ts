// Model-written tables that decide which variety a list line such as "rice" means.

/** The concept ids of the everyday varieties of a good, by the id of that good. */
export const DEFAULT_VARIETIES_BY_GOOD_ID: Record<string, string[]> = {
  rice: ['sona-masoori', 'kolam'],
  milk: ['toned-milk', 'toned'],
  bread: ['white'],
  noodles: ['masala'],
  papad: ['urad-dal'],
  pickle: ['mango', 'mixed'],
  jam: ['mixed'],
  chicken: ['chicken-curry-cut'],
  mutton: ['mutton-curry-cut'],
  momos: ['veg'],
};

/** Goods whose products differ by more than brand, so that the customer must choose among them. */
export const ASSORTED_GOOD_IDS =
  `rice noodles papad pickle jam momos biscuits namkeen chocolate toffee
  cake ice-cream pasta fruit-juice cold-drink sharbat pizza burger sandwich samosa pakora laddu
  barfi diapers battery`.split(/\s+/);
