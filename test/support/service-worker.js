// Serves the files that `installWebExport` has cached. Any other path on this origin is a route.

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).origin !== self.origin) return;
  const cachedFile = self.caches.match(event.request);
  event.respondWith(cachedFile.then((response) => response ?? self.caches.match('/index.html')));
});
