import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { pdfText } from '../../support/pdfReader';
import { button } from '../support/steps';
import { upload } from './editorSteps';

export const proof = (page: Page) => page.getByRole('img', { name: /^Proof, / });

export const giveFile = (control: Locator, name: string, content: Buffer | string) =>
  upload(control.page(), control, name, Buffer.from(content));

export async function pdfFrom(control: Locator) {
  await control.waitFor({ timeout: 90_000 });
  const downloading = control.page().waitForEvent('download', { timeout: 60_000 });
  await control.click();
  const download = await downloading;
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, pages: await pdfText(bytes) };
}

export const printFileOn = (page: Page) =>
  pdfFrom(button(page.getByRole('group', { name: /^Print files of/ }), 'Download'));
