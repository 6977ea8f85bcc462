import { escape } from 'es-toolkit';

import { COLORS } from '@/constants/tokens';
import { type Store, STORE_LINK_PATH } from '@/domain/stores/store';
import { en, hi } from '@/translation/resources/messages';

import { getSetting } from '../settings';

const STYLES = `
  body { margin: 0; background: ${COLORS.brand}; color: ${COLORS.ink}; font: 20px/1.5 system-ui, sans-serif; }
  header, main { max-width: 440px; margin: auto; padding: 24px 20px; text-align: center; }
  header { font-size: 28px; font-weight: 700; }
  main { min-height: 100vh; border-radius: 24px 24px 0 0; background: ${COLORS.page}; overflow-wrap: anywhere; }
  a { display: block; margin-top: 16px; padding: 14px; border: 2px solid ${COLORS.ink}; border-radius: 14px; color: inherit; font-weight: 600; text-decoration: none; }
  a:first-of-type { background: ${COLORS.ink}; color: ${COLORS.brand}; }`;

function renderBilingualText(key: keyof typeof en.landing): string {
  return `${escape(en.landing[key])}<br><span lang="hi">${escape(hi.landing[key])}</span>`;
}

function renderLink(url: string | undefined, key: keyof typeof en.landing): string {
  return url ? `<a href="${escape(url)}">${renderBilingualText(key)}</a>` : '';
}

/** Renders the page that a store link opens on a phone without the app. */
export function renderLandingPage(store: Pick<Store, 'name' | 'shareSlug'> | undefined): string {
  const packageName = getSetting('ANDROID_PACKAGE');
  const playStoreUrl =
    packageName &&
    `https://play.google.com/store/apps/details?id=${encodeURIComponent(packageName)}`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${store ? `${escape(store.name)} · ` : ''}Thaila</title>
<style>${STYLES}</style>
<header>Thaila · <span lang="hi">थैला</span></header>
<main>
  <h1>${store ? escape(store.name) : renderBilingualText('storeMissing')}</h1>
  <p>${renderBilingualText('description')}</p>
  ${renderLink(playStoreUrl, 'getForAndroid')}
  ${renderLink(getSetting('APP_STORE_URL'), 'getForIphone')}
  ${renderLink(store && `thaila:/${STORE_LINK_PATH}${store.shareSlug}`, 'openInApp')}
</main>
</html>`;
}
