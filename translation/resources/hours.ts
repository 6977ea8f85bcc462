export const en = {
  title: 'Opening hours',
  fixedTimes: 'Fixed opening times',
  fixedTimesHint: 'Orders come only between these times.',
  opens: 'Opens at',
  closes: 'Closes at',
  earlier: 'half an hour earlier',
  later: 'half an hour later',
  dayOff: 'Weekly day off',
  noDayOff: 'None',
  text: 'Hours in your own words (optional)',
  range: '{{from}} to {{to}}',
  closedOn: '{{day}} off',
};

export const hi: typeof en = {
  title: 'दुकान का समय',
  fixedTimes: 'तय समय पर खोलें',
  fixedTimesHint: 'ऑर्डर इसी समय के बीच आएँगे।',
  opens: 'खुलने का समय',
  closes: 'बंद होने का समय',
  earlier: 'आधा घंटा पहले',
  later: 'आधा घंटा बाद',
  dayOff: 'हफ़्ते की छुट्टी',
  noDayOff: 'कोई नहीं',
  text: 'समय अपने शब्दों में (ज़रूरी नहीं)',
  range: '{{from}} से {{to}}',
  closedOn: '{{day}} को छुट्टी',
};
