import { setupIonicReact } from '@ionic/react';
import { StrictMode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from './app';

export function drawApp(): void {
  setupIonicReact({
    mode: 'md',
    rippleEffect: false,
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  const root = createRoot(document.getElementById('root')!);
  // At once, ahead of the browser's own chores, such as saving the code that it has just compiled.
  flushSync(() =>
    root.render(
      <StrictMode>
        <App />
      </StrictMode>,
    ),
  );
}
