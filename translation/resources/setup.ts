export const en = {
  customer: {
    details: 'About you',
    location: 'Your location',
    address: 'Your address',
    locationTitle: 'Find the shops near you',
    locationReason:
      'Your location shows the shops within 5 km and brings your order to the right door.',
  },
  owner: {
    details: 'Your store',
    location: 'Store location',
    address: 'Store address',
    locationTitle: 'Are you at the store now?',
    locationReason: 'Its location lets customers within 5 km find your store.',
  },
  nameHint: 'The shop will see this name on your orders.',
  useLocation: 'Use my location',
  setPinByHand: 'Choose on the map',
  finishCustomer: 'See stores near me',
  finishOwner: 'Open my store',
};

export const hi: typeof en = {
  customer: {
    details: 'आपके बारे में',
    location: 'आपकी जगह',
    address: 'आपका पता',
    locationTitle: 'अपने पास की दुकानें ढूँढें',
    locationReason: 'आपकी लोकेशन से 5 किमी के अंदर की दुकानें दिखेंगी और सामान सही दरवाज़े पर आएगा।',
  },
  owner: {
    details: 'आपकी दुकान',
    location: 'दुकान की जगह',
    address: 'दुकान का पता',
    locationTitle: 'क्या आप अभी दुकान पर हैं?',
    locationReason: 'लोकेशन से 5 किमी के अंदर के ग्राहक आपकी दुकान ढूँढ पाएँगे।',
  },
  nameHint: 'दुकान को ऑर्डर पर यही नाम दिखेगा।',
  useLocation: 'मेरी लोकेशन लें',
  setPinByHand: 'नक्शे पर चुनें',
  finishCustomer: 'पास की दुकानें देखें',
  finishOwner: 'मेरी दुकान खोलें',
};
