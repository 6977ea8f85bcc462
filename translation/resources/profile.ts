export const en = {
  name: 'Your name',
  addName: 'Add your name',
  changeName: 'Change name',
  language: 'Language',
  largeText: 'Large text',
  switchToShopping: 'Switch to shopping',
  switchToStore: 'Switch to my store',
  openStore: 'Open a store on Thaila',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Thaila?',
  signOutMessage: 'You will need a new SMS code to come back.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your name, number and addresses will be removed, and your open orders will end. This cannot be undone.',
  deleteOwnerMessage:
    'Your store, its items and photos, and your own details will be removed. All open orders will end. This cannot be undone.',
  deleteConfirm: 'Delete for good',
};

export const hi: typeof en = {
  name: 'आपका नाम',
  addName: 'अपना नाम लिखें',
  changeName: 'नाम बदलें',
  language: 'भाषा',
  largeText: 'बड़े अक्षर',
  switchToShopping: 'ख़रीदारी पर जाएँ',
  switchToStore: 'मेरी दुकान पर जाएँ',
  openStore: 'थैला पर दुकान खोलें',
  signOut: 'लॉग आउट करें',
  signOutTitle: 'थैला से लॉग आउट करना है?',
  signOutMessage: 'वापस आने के लिए नया कोड लगेगा।',
  deleteAccount: 'खाता हटाएँ',
  deleteTitle: 'अपना खाता हटाना है?',
  deleteMessage: 'आपका नाम, नंबर और पते मिट जाएँगे, और चालू ऑर्डर ख़त्म हो जाएँगे। यह वापस नहीं होगा।',
  deleteOwnerMessage:
    'आपकी दुकान, उसका सामान, फ़ोटो और आपकी जानकारी मिट जाएगी। सारे चालू ऑर्डर ख़त्म हो जाएँगे। यह वापस नहीं होगा।',
  deleteConfirm: 'हमेशा के लिए हटाएँ',
};
