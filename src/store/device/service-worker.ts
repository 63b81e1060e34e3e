// Holds one whole version of the app, and nothing from the API. A newer version downloads beside it
// and waits, so an open page keeps its form and can still load its own lazy screens.
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// TypeScript cannot hold the types of a page and of a worker in one project.
declare const self: EventTarget & {
  __WB_MANIFEST: PrecacheEntry[];
  registration: ServiceWorkerRegistration;
  clients: { claim(): Promise<void>; matchAll(): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
};

const TAKE_OVER = 'take-over';

// Without an index rule, so that opening the app's root reaches the navigation route too.
precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '' });
const serveApp = createHandlerBoundToURL('index.html');

registerRoute(
  new NavigationRoute(async (navigation) => {
    // Browsers keep a version waiting through a reload. When the only open page is being replaced
    // anyway, nothing can be lost: hand over, and have the browser ask again.
    const { waiting } = self.registration;
    const isReload = navigation.request.cache !== 'default';
    if (!waiting || !isReload || (await self.clients.matchAll()).length > 1) {
      return serveApp(navigation);
    }
    waiting.postMessage(TAKE_OVER);
    return new Response('', { headers: { 'Content-Type': 'text/html', Refresh: '0' } });
  }),
);

self.addEventListener('message', (event) => {
  if ((event as MessageEvent).data === TAKE_OVER) void self.skipWaiting();
});

// So that the first visit, too, can open its other screens after the network drops.
self.addEventListener('activate', () => void self.clients.claim());
