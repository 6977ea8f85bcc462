export const en = {
  noInternet: 'No internet',
  weakConnection: 'Internet too weak',
  updateFailed: 'Could not get the latest',
  showingSaved: 'Phone offline. Showing saved details.',
  off: 'Alerts are off. You may miss orders.',
  turnOn: 'Turn on alerts',
  newOrdersChannel: 'New orders',
  orderUpdatesChannel: 'Order updates',
  storage: {
    full: {
      title: 'Phone storage is full',
      message: 'Free some space, or your cart will be lost when Thaila closes.',
    },
    corrupt: {
      title: 'Saved details were damaged',
      message: 'Please check your cart. Your orders are safe.',
    },
  },
};

export const hi: typeof en = {
  noInternet: 'इंटरनेट नहीं है',
  weakConnection: 'इंटरनेट कमज़ोर है',
  updateFailed: 'नई जानकारी नहीं आ पाई',
  showingSaved: 'पहले की जानकारी दिख रही है।',
  off: 'अलर्ट बंद हैं। ऑर्डर छूट सकते हैं।',
  turnOn: 'अलर्ट चालू करें',
  newOrdersChannel: 'नए ऑर्डर',
  orderUpdatesChannel: 'ऑर्डर की ख़बर',
  storage: {
    full: {
      title: 'फ़ोन में जगह नहीं है',
      message: 'जगह ख़ाली करें, नहीं तो ऐप बंद होने पर थैला ख़ाली हो जाएगा।',
    },
    corrupt: {
      title: 'फ़ोन में रखी जानकारी ख़राब हो गई',
      message: 'अपना थैला देख लें। आपके ऑर्डर सुरक्षित हैं।',
    },
  },
};
