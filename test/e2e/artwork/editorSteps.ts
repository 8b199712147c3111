import { expect, type Locator, type Page } from '@playwright/test';
import range from 'lodash/range';
import sharp from 'sharp';
import { button, chip, dialog, field } from '../support/steps';

export const inspector = (page: Page) => page.getByRole('region', { name: 'Inspector' });

export const sheet = (page: Page) => page.getByRole('img', { name: /^Page: / });

export const showPanel = (page: Page, name: string) =>
  chip(page.getByRole('radiogroup', { name: 'Panel' }), name).click();

type Inches = [x: number, y: number];

/** Where a point of a 3.5 x 2 in card with 0.125 in of bleed is on screen. */
async function onScreen(page: Page, [x, y]: Inches): Promise<[number, number]> {
  const box = (await sheet(page).boundingBox())!;
  const perInch = box.width / 3.75;
  return [box.x + (x + 0.125) * perInch, box.y + (y + 0.125) * perInch];
}

export const tapCard = async (page: Page, at: Inches) =>
  page.mouse.click(...(await onScreen(page, at)));

export async function dragOnCard(page: Page, from: Inches, to: Inches) {
  await page.mouse.move(...(await onScreen(page, from)));
  await page.mouse.down();
  await page.mouse.move(...(await onScreen(page, to)), { steps: 6 });
  await page.mouse.up();
}

/** Spreads two fingers around a point of the screen. As in life, the first slides before the second lands. */
export async function spreadFingers(page: Page, x: number, y: number) {
  const device = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...offsets: number[]) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await touch('touchStart', -80);
  for (const offset of [-70, -60, -50]) await touch('touchMove', offset);
  await touch('touchStart', -50, 50);
  for (const reach of range(55, 105, 5)) await touch('touchMove', -reach, reach);
  await touch('touchEnd');
}

export async function setNumbers(page: Page, numbers: Record<string, number>) {
  for (const [name, value] of Object.entries(numbers)) await field(page, name).fill(String(value));
}

export async function expectNumbers(page: Page, numbers: Record<string, number>) {
  for (const [name, value] of Object.entries(numbers)) {
    await expect(field(page, name)).toHaveValue(String(value));
  }
}

export async function choose(page: Page, picker: string, option: string) {
  await button(page, `${picker}:`).click();
  await button(dialog(page), option).click();
}

export async function upload(page: Page, opener: Locator, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await opener.click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export const flatPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#f3ead7' } })
    .png()
    .toBuffer();
