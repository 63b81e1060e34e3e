import { setupIonicReact } from '@ionic/react';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app';

export function drawApp(): void {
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
