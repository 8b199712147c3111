import { expect, type Locator, type Page } from '@playwright/test';
import { button, dialog, field } from '../support/steps';

type Typed = Record<string, string>;

export const tickBox = (scope: Page | Locator, name: string) =>
  scope.getByRole('checkbox', { name, exact: true });

export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function fillIn(scope: Page | Locator, typed: Typed) {
  for (const [label, text] of Object.entries(typed)) await field(scope, label).fill(text);
}

export async function expectFilled(scope: Page | Locator, typed: Typed) {
  for (const [label, text] of Object.entries(typed)) {
    await expect(field(scope, label)).toHaveValue(text);
  }
}

/** Presses the front dialog's button, and waits for that dialog to close. */
export async function submitDialog(page: Page, label = 'Save') {
  const name = (await dialog(page).getAttribute('aria-label'))!;
  await button(dialog(page), label).last().click();
  await expect(page.getByRole('dialog', { name, exact: true })).toBeHidden();
}
