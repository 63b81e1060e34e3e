// Ionic would fetch this in the middle of the first move between pages.
export { mdTransitionAnimation } from '@ionic/react';
