export const en = {
  title: 'Share your store',
  hint: 'QR code, link and poster',
  qrCode: 'QR code for your store',
  link: 'Share link',
  image: 'Share QR code',
  poster: 'Print a counter poster',
  message: 'Order from {{store}} on Thaila. Shop prices, cash at the door: {{link}}',
};

export const hi: typeof en = {
  title: 'दुकान शेयर करें',
  hint: 'क्यूआर कोड, लिंक और पोस्टर',
  qrCode: 'आपकी दुकान का क्यूआर कोड',
  link: 'लिंक भेजें',
  image: 'क्यूआर कोड भेजें',
  poster: 'काउंटर का पोस्टर छापें',
  message: 'थैला पर {{store}} से मँगाएँ। दुकान के दाम, दरवाज़े पर नकद: {{link}}',
};
