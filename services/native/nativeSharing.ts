import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../adapters';

const A4_POINTS = { width: 595, height: 842 };

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareViewImage(view) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // captureRef returns a file URL on Android and a bare path on iOS.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareCsvFile(fileName, csv) {
    const file = new File(Paths.cache, fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  // Few shops own a printer. The share sheet can print the PDF or send it to a print shop.
  async printHtml(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
