import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { publishTemplateCall } from '../../../domain/templates/contracts';
import type { Company } from '../../support/company';
import { callOverHttp, idTokenOf } from '../../support/overHttp';
import { pdfText } from '../../support/pdfReader';
import { changedCard } from '../../support/personalised';
import { button } from '../support/steps';
import { upload } from './editorSteps';

export const proof = (page: Page) => page.getByRole('img', { name: /^Proof, / });

export async function publishCard(company: Company, change: (design: any) => unknown) {
  const [token, input] = await Promise.all([
    idTokenOf(company.admin),
    changedCard(company, change),
  ]);
  expect(await callOverHttp(token, publishTemplateCall, input)).toHaveProperty('result');
}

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

export const printFileOn = (page: Page, line = 0) =>
  pdfFrom(button(page.getByRole('group', { name: /^Print files of/ }).nth(line), 'Download'));
