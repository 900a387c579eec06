/* global self, caches */
// Keeps the web app's own files, so that it opens with no network, as an installed app does.
// The build writes the list of files here, which also makes each build a new worker.
const FILES = [];
const CACHE = 'app-shell';

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(FILES)));
  self.skipWaiting();
});

async function dropOlderFiles() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) {
    if (!FILES.includes(new URL(request.url).pathname)) await cache.delete(request);
  }
}

self.addEventListener('activate', (event) => event.waitUntil(dropOlderFiles()));

async function freshOrKept(request) {
  const response = await fetch(request).catch(() => Response.error());
  if (response.ok) return response;
  return (await caches.match(request, { ignoreSearch: true, ignoreVary: true })) ?? response;
}

self.addEventListener('fetch', (event) => {
  if (FILES.includes(new URL(event.request.url).pathname))
    event.respondWith(freshOrKept(event.request));
});
