import { expect, type Locator, type Page } from '@playwright/test';
import { flagSvg } from '../../support/pictures';
import { button, dialog, field } from '../support/steps';

export const NEW_PASSWORD = 'crop marks and bleed';

export const searchBox = (scope: Page | Locator) => scope.getByRole('searchbox');

export async function choose(page: Page, picker: string, choice: string, search = choice) {
  await button(dialog(page), `${picker}:`).click();
  await searchBox(dialog(page)).fill(search);
  await button(dialog(page), choice).click();
  await expect(button(dialog(page), `${picker}: ${choice}`)).toBeVisible();
}

export async function chooseLogo(page: Page) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose logo').click();
  const logo = { name: 'logo.svg', mimeType: 'image/svg+xml', buffer: flagSvg(64, 64) };
  await (await choosing).setFiles(logo);
  await expect(button(page, 'Remove logo')).toBeVisible();
}

/** On the set-password screen. It ends on that person's Home. */
export async function setPassword(page: Page, displayName: string) {
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set password and sign in').click();
  await expect(page.getByRole('heading', { name: /^Good / })).toBeVisible();
  await expect(page.getByRole('main').getByText(displayName)).toBeVisible();
  await expect(page).toHaveURL('/');
}

export const logoOf = (page: Page, name: string) =>
  page.getByRole('navigation').getByAltText(`${name} logo`);
