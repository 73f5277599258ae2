// Serves the preview's stored files at their own URLs, so that the app can show them as it shows file:// ones.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(caches.match(event.request).then((file) => file ?? new Response(null, { status: 404 })));
});
