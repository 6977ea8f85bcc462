export const en = {
  tagline: 'Your local shops, at their own prices. Pay cash at the door.',
  shop: 'I want to shop',
  ownStore: 'I own a store',
  phoneTitle: 'Your number',
  phoneHint: 'We will send a code by SMS. There is no password.',
  phoneLabel: 'Mobile number',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeHint: 'We sent a 6-digit code by SMS to',
  codeLabel: '6-digit code',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
};

export const hi: typeof en = {
  tagline: 'आपके मोहल्ले की दुकानें, उन्हीं के दाम पर। दरवाज़े पर नकद दें।',
  shop: 'मुझे सामान लेना है',
  ownStore: 'मेरी दुकान है',
  phoneTitle: 'आपका नंबर',
  phoneHint: 'हम मैसेज से एक कोड भेजेंगे। कोई पासवर्ड नहीं है।',
  phoneLabel: 'मोबाइल नंबर',
  sendCode: 'कोड भेजें',
  codeTitle: 'कोड डालें',
  codeHint: 'हमने 6 अंकों का कोड इस नंबर पर भेजा है',
  codeLabel: '6 अंकों का कोड',
  resend: 'नया कोड भेजें',
  resendIn: 'नया कोड {{seconds}} सेकंड बाद',
};
