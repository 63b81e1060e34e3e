import { setupIonicReact } from '@ionic/react';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { paths } from '../store/navigation/paths';
import { App } from './app';

/** The gates would lead there too, but only after trying every route and drawing once for nothing. */
function startAtHome(): void {
  const base = import.meta.env.BASE_URL;
  if (location.pathname === base) history.replaceState(null, '', base + paths.home.slice(1));
}

export function drawApp(): void {
  startAtHome();
  setupIonicReact({
    mode: 'md',
    rippleEffect: false,
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <App />
    </StrictMode>,
  );
}
