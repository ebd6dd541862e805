// Lets the web app start without a connection. It stores the app alone, never data.

declare const self: ServiceWorkerGlobalScope;
/** The build fills in these two, so each release has a different worker. */
declare const RELEASE: string;
declare const RELEASE_FILES: string[];

const START_PAGE = '/index.html';
const NETWORK_PATIENCE_MS = 1500;

async function storeRelease(): Promise<void> {
  await (await caches.open(RELEASE)).addAll(RELEASE_FILES);
  await self.skipWaiting();
}

/** The last release stays too, for tabs that still run it. */
async function dropOldReleases(): Promise<void> {
  const others = (await caches.keys()).filter(name => name !== RELEASE);
  await Promise.all(others.slice(0, -1).map(name => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page comes first, so a new release shows at the very next start. */
async function startPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const tooLate = new Promise<null>(resolve =>
    setTimeout(resolve, NETWORK_PATIENCE_MS, null),
  );
  const answer = await Promise.race([fresh.catch(() => null), tooLate]);
  if (answer && answer.status < 500) return answer;
  const options = { cacheName: RELEASE, ignoreVary: true };
  return (await caches.match(START_PAGE, options)) ?? fresh;
}

async function storedFile(request: Request): Promise<Response> {
  const stored =
    (await caches.match(request, { cacheName: RELEASE, ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true }));
  return stored ?? fetch(request);
}

async function passTap(notification: { path: string }): Promise<void> {
  const tabs = await self.clients.matchAll({ type: 'window' });
  const [lastUsed] = tabs.filter(tab => tab.frameType === 'top-level');
  if (!lastUsed) return void (await self.clients.openWindow(notification.path));
  lastUsed.postMessage(notification);
  await lastUsed.focus();
}

self.addEventListener('install', event => event.waitUntil(storeRelease()));
self.addEventListener('activate', event => event.waitUntil(dropOldReleases()));

self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (/^\/(api|viewer)\//.test(pathname)) return;
  const isPage = request.mode === 'navigate';
  event.respondWith(isPage ? startPage(request) : storedFile(request));
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(passTap(event.notification.data));
});

export {};
