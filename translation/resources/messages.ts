// Text that leaves the app: SMS, notifications, the store link's page and the poster.
export const en = {
  signInCode:
    '{{code}} is your Thaila code. It works for {{minutes}} minutes. Do not tell it to anyone.',
  orderEvents: {
    received: { title: 'New order {{code}}', body: '{{total}} in cash. Tap to answer.' },
    accepted: { title: 'Order {{code}} accepted', body: 'Keep {{total}} ready.' },
    rejected: { title: 'The shop said no to order {{code}}', body: 'Tap to try another store.' },
    cancelled: { title: 'Order {{code}} cancelled', body: 'The customer no longer needs it.' },
    delivered: { title: 'Order {{code}} delivered', body: 'How was it? Tap to rate the shop.' },
    line_reduced: {
      title: 'Order {{code}} has changed',
      body: 'Something was not available. Keep {{total}} ready.',
    },
    delivery_failed: { title: 'Order {{code}} could not be delivered', body: 'Tap to see why.' },
  },
  landing: {
    description: 'Order on Thaila at the shop’s own prices. Pay cash at the door. No fees.',
    storeMissing: 'This store is no longer on Thaila',
    getForAndroid: 'Get Thaila for Android',
    getForIphone: 'Get Thaila for iPhone',
    openInApp: 'I have Thaila: open this store',
  },
  poster: { scan: 'Scan to order from home', terms: 'Shop prices. Cash at the door. No fees.' },
};

export const hi: typeof en = {
  signInCode: '{{code}} आपका थैला कोड है। यह {{minutes}} मिनट चलेगा। इसे किसी को न बताएँ।',
  orderEvents: {
    received: { title: 'नया ऑर्डर {{code}}', body: '{{total}} नकद। जवाब देने के लिए दबाएँ।' },
    accepted: { title: 'दुकान ने ऑर्डर {{code}} ले लिया', body: '{{total}} तैयार रखें।' },
    rejected: { title: 'दुकान ने ऑर्डर {{code}} नहीं लिया', body: 'दूसरी दुकान देखने के लिए दबाएँ।' },
    cancelled: { title: 'ऑर्डर {{code}} रद्द हुआ', body: 'ग्राहक को अब यह नहीं चाहिए।' },
    delivered: { title: 'ऑर्डर {{code}} पहुँच गया', body: 'कैसा रहा? रेटिंग देने के लिए दबाएँ।' },
    line_reduced: {
      title: 'ऑर्डर {{code}} बदल गया है',
      body: 'कुछ सामान नहीं मिला। {{total}} तैयार रखें।',
    },
    delivery_failed: { title: 'ऑर्डर {{code}} पहुँच नहीं पाया', body: 'वजह देखने के लिए दबाएँ।' },
  },
  landing: {
    description: 'थैला पर दुकान के ही दाम में मँगाएँ। दरवाज़े पर नकद दें। कोई फ़ीस नहीं।',
    storeMissing: 'यह दुकान अब थैला पर नहीं है',
    getForAndroid: 'एंड्रॉइड पर थैला लें',
    getForIphone: 'आईफ़ोन पर थैला लें',
    openInApp: 'मेरे पास थैला है: दुकान खोलें',
  },
  poster: { scan: 'घर बैठे मँगाने के लिए स्कैन करें', terms: 'दुकान के दाम। दरवाज़े पर नकद। कोई फ़ीस नहीं।' },
};
