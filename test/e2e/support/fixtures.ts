import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { connectToEmulators } from '../../../dev/stack/connect';
import { createCompany, type Company, type CompanyOptions } from '../../support/company';
import { ports } from '../../support/ports';
import { signIn } from './steps';

interface Fixtures {
  /** Set with `test.use({ companyOptions })`. */
  companyOptions: CompanyOptions;
  /** A new organisation for this test alone. */
  company: Company;
  /** Signs someone in on a device of their own. */
  device: (
    user: { email: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Uncaught errors on any page, which fail the test. */
  crashes: Error[];
}

export const test = base.extend<Fixtures>({
  companyOptions: [{}, { option: true }],

  company: async ({ companyOptions }, use) => {
    await use(await createCompany(connectToEmulators(ports), companyOptions));
  },

  crashes: async ({}, use) => {
    const crashes: Error[] = [];
    await use(crashes);
    expect(crashes).toEqual([]);
  },

  page: async ({ page, crashes }, use) => {
    await use(page.on('pageerror', error => crashes.push(error)));
  },

  device: async ({ browser, crashes }, use) => {
    const pages: Page[] = [];
    await use(async (user, path, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page.on('pageerror', error => crashes.push(error)));
      await signIn(page, user, path);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
});

export { expect };
