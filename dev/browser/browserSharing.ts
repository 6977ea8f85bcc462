import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { PickedFile, Sharing } from '@/services/adapters';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    alert(`Copied to the clipboard:\n\n${text}`);
  },

  async shareViewImage(view) {
    downloadFile('thaila-qr.png', await captureRef(view, { format: 'png', result: 'data-uri' }));
  },

  async shareCsvFile(fileName, csv) {
    downloadFile(fileName, URL.createObjectURL(new Blob([csv], { type: 'text/csv' })));
  },

  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};

export async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
