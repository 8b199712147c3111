import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { SIZES } from '../support/steps';
import { accessFaults } from './accessFaults';
import { layoutFaults } from './layoutFaults';

/** In this order, each view differs from the last in one way, and the last is the first size. */
const VIEWS = [
  ['landscape', 'light'],
  ['portrait', 'light'],
  ['phone', 'light'],
  ['phone', 'dark'],
  ['portrait', 'dark'],
  ['landscape', 'dark'],
] as const;

/** Runs in the page, and ends once a few frames have passed without a change. */
async function comeToRest() {
  let stillFrames = 0;
  const watcher = new MutationObserver(() => (stillFrames = 0));
  watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
  await document.fonts.ready;
  while (stillFrames++ < 4) await new Promise(requestAnimationFrame);
  watcher.disconnect();
}

export async function faultsInView(page: Page, { coloursOnly = false } = {}) {
  await expect(page.locator('[aria-label=Loading]:visible')).toHaveCount(0);
  await page.evaluate(comeToRest);
  return [
    ...(await page.evaluate(layoutFaults)),
    ...(await page.evaluate(accessFaults, coloursOnly)),
  ];
}

export async function loadAxe(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
}

/** What is wrong with what the page shows, at each size in light and dark. */
export async function inspect(page: Page, name: string) {
  const viewsByFault = new Map<string, string[]>();
  await loadAxe(page);
  for (const [shape, colorScheme] of VIEWS) {
    await page.setViewportSize(SIZES[shape]);
    await page.emulateMedia({ colorScheme });
    const look = () => faultsInView(page, { coloursOnly: colorScheme === 'dark' });
    let faults = await look();
    // Live data can arrive while it is being measured. A real fault is still there afterwards.
    if (faults.length > 0) faults = await look();
    for (const fault of new Set(faults)) {
      viewsByFault.set(fault, [...(viewsByFault.get(fault) ?? []), `${shape} ${colorScheme}`]);
    }
    const folder = process.env.SCREENSHOTS;
    if (folder) await page.screenshot({ path: `${folder}/${name}-${shape}-${colorScheme}.jpg` });
  }
  await page.emulateMedia({ colorScheme: 'light' });
  return [...viewsByFault].map(([fault, views]) => {
    const where = views.length === VIEWS.length ? 'every view' : views.join(', ');
    return `${name} (${where}): ${fault}`;
  });
}
