// Holds one whole version of the app, and nothing from the API. A newer version downloads beside it
// and waits until every page has closed, so an open page keeps its form and its own lazy screens.
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// TypeScript cannot hold the types of a page and of a worker in one project.
declare const self: EventTarget & {
  __WB_MANIFEST: PrecacheEntry[];
  clients: { claim(): Promise<void> };
};

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// So that the first visit, too, can open its other screens after the network drops.
self.addEventListener('activate', () => void self.clients.claim());
