import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { SAMPLE_PASSWORD } from '../../../dev/samples/SampleOrg';
import { LANDSCAPE, PHONE, PORTRAIT } from '../../support/browser';
import { inboxOf } from '../../support/overHttp';

export const SIZES = { landscape: LANDSCAPE, portrait: PORTRAIT, phone: PHONE };

type Scope = Page | Locator;

/** The button whose name starts with these words. */
export const button = (scope: Scope, name: string) =>
  scope.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}(?![a-z])`) });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const chip = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true });

/** The screen in front. Those behind it stay in the document, hidden from roles. */
export const screen = (page: Page) => page.getByRole('main');

export const dialog = (page: Page) => page.getByRole('dialog').last();

export const orderDetail = (page: Page) => page.getByRole('region', { name: 'Order detail' });

export const orderStatus = (page: Page) => page.getByRole('status', { name: 'Order status' });

export const tab = (page: Page, name: string) => button(page.getByRole('navigation'), name);

export async function submitSignIn(page: Page, email: string, password = SAMPLE_PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function signIn(page: Page, { email }: { email: string }, path = '/') {
  await page.goto(path);
  await submitSignIn(page, email);
  await expect(page.getByRole('navigation', { includeHidden: true })).toBeAttached();
}

export async function addToCart(page: Page, itemName: string, qty: number) {
  await tab(page, 'Catalog').click();
  await button(screen(page), itemName).click();
  await field(page, 'Quantity').fill(String(qty));
  await button(page, 'Add to cart').click();
}

export async function submitCart(page: Page) {
  await tab(page, 'Cart').click();
  await button(dialog(page), 'Submit').click();
}

/** Waits for the SMTP server to receive a message, and gives it with the link in its text. */
export async function receivedMail(user: { email: string }, subject: RegExp) {
  const find = async () => (await inboxOf(user)).findLast(mail => subject.test(mail.subject));
  await expect
    .poll(find, { message: `mail to ${user.email}: ${subject}`, timeout: 60_000 })
    .toBeDefined();
  const mail = (await find())!;
  return { ...mail, link: mail.text.match(/http\S+/g)!.at(-1)! };
}

/** With SCREENSHOTS set to a folder, saves the screen at each size for a person to look at. */
export async function photograph(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize()!;
  for (const [shape, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(600);
    await page.screenshot({ path: `${folder}/${name}-${shape}.png` });
  }
  await page.setViewportSize(before);
}
