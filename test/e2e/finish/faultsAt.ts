import { expect, type ConsoleMessage, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { button, chip } from '../support/steps';
import { inspect } from './inspect';
import { ROUTE_TITLES } from './routes';
import type { Visit } from './tours';
import type { WordyCompany } from './wordyCompany';

/** Once the app is open, it moves as Back and Forward do, without loading again. */
async function goTo(page: Page, address: string) {
  if (page.url() === 'about:blank') return page.goto(address);
  return page.evaluate(next => {
    history.pushState(null, '', next);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

/** Opens a screen and its dialogs, and gives all that is wrong with them. */
export async function faultsAt(page: Page, visit: Visit, made?: WordyCompany) {
  const { route, name = route, path, shows, chips = [], dialogs = [] } = visit;
  const faults: string[] = [];
  const onCrash = (error: Error) => faults.push(`${name} threw: ${error.message}`);
  const onLog = (log: ConsoleMessage) =>
    log.type() === 'error' && faults.push(`${name} logged: ${log.text()} (${log.location().url})`);

  page.on('pageerror', onCrash).on('console', onLog);
  await goTo(page, typeof path === 'string' ? path : path(made!));
  await expect(page).toHaveTitle(new RegExp(`^${escapeRegExp(ROUTE_TITLES.get(route))} · `));
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  faults.push(...(await inspect(page, name)));

  for (const label of dialogs) {
    await button(page, label).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    faults.push(...(await inspect(page, `${name}, ${label}`)));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  for (const label of chips) {
    await chip(page, label).click();
    faults.push(...(await inspect(page, `${name}, ${label}`)));
  }
  page.off('pageerror', onCrash).off('console', onLog);
  return faults;
}
