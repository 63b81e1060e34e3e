import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const NARROWEST_PX = 320;

async function seriousFaults(page: Page) {
  // The legacy mode spares a second tab, which only pages with frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Runs in the page. Text that ends in an ellipsis is cut on purpose. */
function overflowingElements(screenWidth) {
  function sticksOut(element) {
    let frame = element.parentElement;
    while (frame.parentElement && getComputedStyle(frame).overflowX === 'visible') {
      frame = frame.parentElement;
    }
    const [inner, outer] = [element.getBoundingClientRect(), frame.getBoundingClientRect()];
    return inner.left < outer.left - 1 || inner.right > Math.min(outer.right, screenWidth) + 1;
  }
  const spillsText = (element) =>
    element.clientWidth > 0 &&
    element.scrollWidth > element.clientWidth + 1 &&
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE) &&
    getComputedStyle(element).textOverflow !== 'ellipsis';

  return [...document.querySelectorAll('body *:not(svg *, .unseen, textarea)')]
    .filter((element) => element.checkVisibility() && element.getBoundingClientRect().width > 0)
    .filter((element) => sticksOut(element) || spillsText(element))
    .map((element) => element.outerHTML.slice(0, 200));
}

const atRest = (page: Page) =>
  page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );

/** Checks what is on screen with axe, in light and dark. */
export async function auditAccess(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await atRest(page);
    expect.soft(await seriousFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Also checks it for overflow at 320 px. */
export async function audit(page: Page, name: string) {
  await auditAccess(page, name);
  const usual = page.viewportSize();
  await page.setViewportSize({ ...usual, width: NARROWEST_PX });
  expect
    .soft(await page.evaluate(overflowingElements, NARROWEST_PX), `${name}, narrow`)
    .toEqual([]);
  await page.setViewportSize(usual);
}
