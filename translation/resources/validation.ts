export const en = {
  required: 'Please fill this in.',
  tooShort: 'Use at least {{limit}} letters.',
  tooLong: 'Too long. Use up to {{limit}} letters.',
  phone: 'Enter a 10-digit mobile number.',
  price: 'Enter one price in rupees, like 40 or 27.50.',
  priceRange: 'The price must be above ₹0 and at most ₹10,000.',
  pin: 'Put the pin on the map.',
  stars: 'Choose from 1 to 5 stars.',
  storeType: 'Choose what kind of store it is.',
  duplicateItem: 'You already have this item in this size.',
};

export const hi: typeof en = {
  required: 'इसे भरना ज़रूरी है।',
  tooShort: 'कम से कम {{limit}} अक्षर लिखें।',
  tooLong: 'बहुत लंबा है। {{limit}} अक्षर तक लिखें।',
  phone: '10 अंकों का मोबाइल नंबर लिखें।',
  price: 'रुपये में एक दाम लिखें, जैसे 40 या 27.50।',
  priceRange: 'दाम ₹0 से ज़्यादा और ₹10,000 तक होना चाहिए।',
  pin: 'नक्शे पर पिन लगाएँ।',
  stars: '1 से 5 तक स्टार चुनें।',
  storeType: 'चुनें कि दुकान किस तरह की है।',
  duplicateItem: 'यह सामान इसी नाप में पहले से है।',
};
