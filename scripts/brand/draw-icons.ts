// Draws every icon and splash picture of the web, Android and iOS apps from mark.svg.
// Usage: npx tsx scripts/brand/draw-icons.ts <path of Chromium>
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { BRAND_COLOUR } from './brand';

/** `corner` and `mark` are percentages of the picture's side. */
interface Design {
  mark: number;
  corner?: number;
  bare?: boolean;
}

const ROUNDED: Design = { mark: 70, corner: 22 };
const SQUARE: Design = { mark: 66 };
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/App/App/Assets.xcassets';

const PICTURES: [path: string, pixels: number, design: Design][] = [
  ['public/icon-192.png', 192, ROUNDED],
  ['public/icon-512.png', 512, ROUNDED],
  ['public/icon-maskable.png', 512, { mark: 58 }],
  ['public/apple-touch-icon.png', 180, SQUARE],
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon-512@2x.png`, 1024, SQUARE],
  [`${IOS_ASSETS}/Splash.imageset/splash.png`, 2732, { mark: 14 }],
];
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const launcher = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  PICTURES.push(
    [`${launcher}.png`, 48 * scale, ROUNDED],
    [`${launcher}_round.png`, 48 * scale, { mark: 68, corner: 50 }],
    // Launchers show only the middle two thirds of an adaptive icon.
    [`${launcher}_foreground.png`, 108 * scale, { mark: 46, bare: true }],
  );
}

function draw({ mark, corner = 0, bare }: Design): string {
  const margin = (100 - mark) / 2;
  const ground = `<rect width="100" height="100" rx="${corner}" fill="${BRAND_COLOUR}"/>`;
  const figure = readFileSync(new URL('mark.svg', import.meta.url), 'utf8')
    .trim()
    .replace('<svg', `<svg x="${margin}" y="${margin}" width="${mark}" height="${mark}"`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${bare ? '' : ground}${figure}</svg>\n`;
}

writeFileSync('public/icon.svg', draw(ROUNDED));

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [path, pixels, design] of PICTURES) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; line-height: 0">${draw(design)}`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: Boolean(design.bare || design.corner) });
}
await browser.close();
