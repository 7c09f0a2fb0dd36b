// Requests Home's data while the app's bundle downloads. The content security policy forbids an
// inline script, and static <link> tags would leave stale responses behind on every other screen.
if (location.pathname === '/') {
  for (const href of [
    '/v1/articles',
    '/v1/events?period=upcoming',
    '/v1/videos?kind=live&limit=40',
  ]) {
    const attributes = { rel: 'preload', as: 'fetch', crossOrigin: 'anonymous', href };
    document.head.append(Object.assign(document.createElement('link'), attributes));
  }
}
