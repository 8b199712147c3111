import type { Page } from '@playwright/test';
import { button, chip, dialog } from '../support/steps';

export const plan = (page: Page) => page.getByRole('region', { name: 'Plan' });
export const grid = (page: Page) => page.getByRole('table', { name: 'Allocation' });
export const totals = (page: Page) => page.getByRole('row', { name: 'Totals' }).getByRole('cell');
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const tick = (page: Page, name: string) =>
  dialog(page).getByRole('checkbox', { name, exact: true }).click();

export const openItem = (page: Page, name: string) => button(plan(page), name).click();

export async function countBy(page: Page, attribute: string) {
  await button(plan(page), 'Count by').click();
  await button(dialog(page), attribute).click();
}

export async function addCondition(page: Page, attribute: string, ...choices: string[]) {
  await button(plan(page), 'Add condition').click();
  await chip(dialog(page), attribute).click();
  for (const choice of choices) await tick(page, choice);
  await button(dialog(page), 'Use this condition').click();
}
