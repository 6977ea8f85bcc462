import './support/silenceErrorLog';

import { afterEach, describe, expect, jest, test } from '@jest/globals';

import { handleWebRequest } from '@/functions/web/handleWebRequest';

import { createJpegBytes, createPhoto } from './support/photos';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
afterEach(() => void jest.restoreAllMocks());

function getResponse(path) {
  return handleWebRequest(backend.db, path);
}

function setEnvironment(settings) {
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
}

describe('the landing page', () => {
  test('shows the store and how to get the app', async () => {
    setEnvironment({
      ANDROID_PACKAGE: 'in.example.thaila',
      APP_STORE_URL: 'https://example.com/app',
    });
    const store = await backend.createStore();
    const { status, body } = await getResponse(`/s/${store.shareSlug}`);

    expect(status).toBe(200);
    expect(body).toContain('<h1>Taaza Sabzi</h1>');
    expect(body).toContain('details?id=in.example.thaila');
    expect(body).toContain('href="https://example.com/app"');
    expect(body).toContain(`href="thaila://s/${store.shareSlug}"`);
  });

  test("escapes the store's name", async () => {
    const store = await backend.createStore({ name: '<b>"Ram" & Sons</b>' });
    const { body } = await getResponse(`/s/${store.shareSlug}`);

    expect(body).toContain('&lt;b&gt;&quot;Ram&quot; &amp; Sons&lt;/b&gt;');
    expect(body).not.toContain('<b>');
  });

  test("omits the store's phone and address", async () => {
    const store = await backend.createStore();

    expect((await getResponse(`/s/${store.shareSlug}`)).body).not.toMatch(
      new RegExp(`${store.phone}|${store.addressText}`),
    );
  });

  test('is cached for five minutes and allows no scripts', async () => {
    const store = await backend.createStore();

    expect((await getResponse(`/s/${store.shareSlug}`)).headers).toMatchObject({
      'Cache-Control': 'public, max-age=300',
      'Content-Security-Policy': expect.stringContaining("default-src 'none'"),
    });
  });

  test('explains that an unknown store is gone', async () => {
    expect(await getResponse('/s/unknown')).toMatchObject({
      status: 404,
      body: expect.stringContaining('no longer on Thaila'),
    });
  });
});

describe('app-link files', () => {
  test('assetlinks.json names the package and each fingerprint', async () => {
    setEnvironment({
      ANDROID_PACKAGE: 'in.example.thaila',
      ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02',
    });
    const { headers, body } = await getResponse('/.well-known/assetlinks.json');

    expect(headers['Content-Type']).toBe('application/json');
    expect(JSON.parse(body)).toMatchObject([
      {
        target: { package_name: 'in.example.thaila', sha256_cert_fingerprints: ['AA:01', 'BB:02'] },
      },
    ]);
  });

  test('apple-app-site-association claims only store links', async () => {
    setEnvironment({ IOS_APP_ID: 'TEAM.in.example.thaila' });
    const { body } = await getResponse('/.well-known/apple-app-site-association');

    expect(JSON.parse(body).applinks.details).toEqual([
      { appIDs: ['TEAM.in.example.thaila'], components: [{ '/': '/s/*' }] },
    ]);
  });

  test('name no app without settings', async () => {
    setEnvironment({ ANDROID_PACKAGE: '', IOS_APP_ID: '' });

    expect((await getResponse('/.well-known/assetlinks.json')).body).toBe('[]');
    expect((await getResponse('/.well-known/apple-app-site-association')).body).toBe(
      '{"applinks":{"details":[]}}',
    );
  });
});

test.each([
  ['full', 2000],
  ['thumbnail', 200],
])('serves the %s photo as immutable', async (size, byteCount) => {
  const store = await backend.createStore();
  const { photoId } = await backend.callFunction(store.owner, 'setItemPhoto', {
    itemId: store.items.Potato.id,
    photo: createPhoto(2000, 200),
  });
  const { headers, body } = await getResponse(`/photos/${photoId}/${size}`);

  expect(headers).toMatchObject({
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'public, max-age=31536000, immutable',
    'X-Content-Type-Options': 'nosniff',
  });
  expect(createJpegBytes(byteCount).equals(body)).toBe(true);
});

test.each(['/', '/s/', '/s/a/b', '/photos/missing/full', '/photos/a/huge', '/photos/a/b/full'])(
  '%s is a 404 that is not immutable',
  async (path) => {
    const { status, headers } = await getResponse(path);

    expect(status).toBe(404);
    expect(headers['Cache-Control']).not.toContain('immutable');
  },
);

test('a database failure is a 503 that is not cached', async () => {
  jest.spyOn(backend.db, 'collection').mockImplementation(() => {
    throw new Error('Unavailable');
  });

  expect(await getResponse('/s/slug')).toMatchObject({
    status: 503,
    headers: { 'Cache-Control': 'no-store' },
  });
});
