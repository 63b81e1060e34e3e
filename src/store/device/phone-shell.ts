import { App } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { StatusBar, Style } from '@capacitor/status-bar';
import type { BackButtonEvent } from '@ionic/react';

// Above Ionic's router (0), which would walk back through every tab visited, and below its
// dialogs (100), which close first.
const BACK_PRIORITY = 1;

function followColourScheme(): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const apply = (): void => {
    void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  };
  dark.addEventListener('change', apply);
  apply();
}

/** Does what the screen's own back arrow does. A screen without one is a root, so the app leaves. */
function goBackOrLeave(): void {
  const arrows = [...document.querySelectorAll<HTMLElement>('.back-arrow button')];
  // Ionic keeps earlier screens in the page, hidden.
  const arrow = arrows.filter((each) => each.offsetParent !== null).pop();
  if (arrow) arrow.click();
  else void App.minimizeApp();
}

function handleBackButton(): void {
  document.addEventListener('ionBackButton', (event) => {
    (event as BackButtonEvent).detail.register(BACK_PRIORITY, goBackOrLeave);
  });
  // The plugin passes the button on to Ionic only while it has a listener.
  void App.addListener('backButton', () => {});
}

export function startPhoneShell(): void {
  followColourScheme();
  if (Capacitor.getPlatform() === 'android') handleBackButton();
}
