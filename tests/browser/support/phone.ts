import { devices } from '@playwright/test';
import { findChromium } from '../../../scripts/find-programs';

/** A small Android phone in India, as far as a desktop Chromium can play one. */
export const PHONE = {
  viewport: { width: 360, height: 740 },
  userAgent: devices['Pixel 7'].userAgent,
  hasTouch: true,
  isMobile: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

export const CHROMIUM = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};
