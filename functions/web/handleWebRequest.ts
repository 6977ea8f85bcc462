import type { Firestore } from 'firebase-admin/firestore';

import { getPhotoRef } from '../catalogue/photos';
import { getCollection } from '../database';
import { logError } from '../logging';
import { getAndroidAssetLinks, getAppleSiteAssociation } from './appLinks';
import { renderLandingPage } from './landingPage';

const PHOTO_PATH = /^\/photos\/([A-Za-z0-9]{1,64})\/(full|thumbnail)$/;
const STORE_PATH = /^\/s\/([\w-]{1,64})\/?$/;

const CACHE_FOREVER = 'public, max-age=31536000, immutable';
const CACHE_BRIEFLY = 'public, max-age=300';

function createResponse(
  status: number,
  contentType: string,
  body: string | Buffer,
  cacheControl = CACHE_BRIEFLY,
) {
  const headers = {
    'Content-Type': contentType,
    'Cache-Control': cacheControl,
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
    'X-Content-Type-Options': 'nosniff',
  };
  return { status, headers, body };
}

async function routeRequest(db: Firestore, path: string) {
  if (path === '/.well-known/assetlinks.json') {
    return createResponse(200, 'application/json', JSON.stringify(getAndroidAssetLinks()));
  }
  if (path === '/.well-known/apple-app-site-association') {
    return createResponse(200, 'application/json', JSON.stringify(getAppleSiteAssociation()));
  }

  const [, slug] = STORE_PATH.exec(path) ?? [];
  if (slug) {
    const stores = await getCollection(db, 'stores').where('shareSlug', '==', slug).limit(1).get();
    const store = stores.docs[0]?.data();
    return createResponse(store ? 200 : 404, 'text/html; charset=utf-8', renderLandingPage(store));
  }

  const [, photoId, size] = PHOTO_PATH.exec(path) ?? [];
  const photo = photoId && size && (await getPhotoRef(db, photoId, size).get()).data();
  if (photo) return createResponse(200, 'image/jpeg', photo.bytes, CACHE_FOREVER);

  return createResponse(404, 'text/plain', 'Not found');
}

/** Serves photos, store landing pages and the app-link files from one origin. */
export async function handleWebRequest(db: Firestore, path: string) {
  try {
    return await routeRequest(db, path);
  } catch (error) {
    logError('web', error);
    return createResponse(503, 'text/plain', 'Service unavailable', 'no-store');
  }
}
