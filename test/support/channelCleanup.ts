/**
 * Terminates `page`'s WebChannel sessions when it loads another document or closes, so that the
 * meter does not wait for their listeners.
 */
export function terminateChannelsOnUnload(page) {
  const urlsBySessionId = new Map();

  function terminateSessions() {
    for (const url of urlsBySessionId.values()) {
      url.searchParams.set('TYPE', 'terminate');
      url.searchParams.set('RID', '0');
      void fetch(url, { method: 'POST' });
    }
    urlsBySessionId.clear();
  }

  page.on('close', terminateSessions);
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (request.isNavigationRequest()) terminateSessions();
    else if (url.searchParams.has('SID')) urlsBySessionId.set(url.searchParams.get('SID'), url);
  });
}
