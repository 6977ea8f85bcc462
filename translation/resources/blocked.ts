export const en = {
  title: 'Blocked customers',
  block: 'Block this customer',
  unblock: 'Unblock',
  confirmTitle: 'Block {{name}}?',
  confirmMessage: 'They will not be able to order from your store. You can unblock them later.',
  confirm: 'Block',
  none: 'Nobody is blocked',
  noneHint: 'To block a prank customer, open their order and tap More options.',
};

export const hi: typeof en = {
  title: 'रोके गए ग्राहक',
  block: 'इस ग्राहक को रोकें',
  unblock: 'रोक हटाएँ',
  confirmTitle: '{{name}} को रोकना है?',
  confirmMessage: 'वे आपकी दुकान से ऑर्डर नहीं कर पाएँगे। बाद में रोक हटा सकते हैं।',
  confirm: 'रोकें',
  none: 'किसी पर रोक नहीं है',
  noneHint: 'झूठे ऑर्डर वाले को रोकने के लिए उसका ऑर्डर खोलें और ‘और विकल्प’ दबाएँ।',
};
