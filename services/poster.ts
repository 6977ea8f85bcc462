import { escape } from 'es-toolkit';
import { toString as renderQrCode } from 'qrcode';

import { COLORS } from '@/constants/tokens';
import { en, hi } from '@/translation/resources/messages';

/** Renders an A4 poster in both languages. It has no filled background, to print well in black and white. */
export async function renderPosterHtml(storeName: string, link: string): Promise<string> {
  const qrCodeSvg = await renderQrCode(link, { type: 'svg', errorCorrectionLevel: 'Q' });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(storeName)}</title>
<style>
  @page { size: A4; margin: 12mm; }
  body { margin: 0; padding: 6mm; border: 4mm solid ${COLORS.brand}; border-radius: 10mm; color: ${COLORS.ink}; font: 18pt/1.4 sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 34pt; line-height: 1.25; }
  h2 { margin: 4mm 0 0; font-size: 24pt; }
  p { margin: 2mm 0; }
  svg { width: 105mm; height: 105mm; }
</style>
<h1>${escape(storeName)}</h1>
<h2><span lang="hi">${hi.poster.scan}</span><br>${en.poster.scan}</h2>
${qrCodeSvg}
<p><span lang="hi">${hi.poster.terms}</span><br>${en.poster.terms}</p>
<p><b>Thaila · <span lang="hi">थैला</span></b><br><small>${escape(link)}</small></p>
</html>`;
}
