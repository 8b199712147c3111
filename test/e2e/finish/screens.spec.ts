import { test as base, expect, type Page } from '@playwright/test';
import { signIn } from '../support/steps';
import { emptyCompany } from './emptyCompany';
import { faultsAt } from './faultsAt';
import { ROUTE_TITLES } from './routes';
import { FIRST_DAY_TOUR, ROLE_TOURS, SIGNED_OUT_TOUR, TOURS, type Visit } from './tours';
import { wordyCompany, type WordyCompany } from './wordyCompany';

const test = base.extend<object, { office: { page: Page; made: WordyCompany } }>({
  office: [
    async ({ browser }, use, { project }) => {
      const made = await wordyCompany();
      const { baseURL, viewport, locale, serviceWorkers, actionTimeout } = project.use;
      const page = await browser.newPage({ baseURL, viewport, locale, serviceWorkers });
      page.setDefaultTimeout(actionTimeout!);
      await signIn(page, made.admin);
      await use({ page, made });
      await page.close();
    },
    { scope: 'worker', timeout: 150_000 },
  ],
});

async function takeTour(page: Page, visits: Visit[], made?: WordyCompany) {
  for (const visit of visits) {
    await test.step(visit.name ?? visit.route, async () => {
      expect.soft(await faultsAt(page, visit, made)).toEqual([]);
    });
  }
}

test.describe('at every size, in light and dark', { tag: '@finish' }, () => {
  test.slow();

  test('every route has a visit', () => {
    const visits = [SIGNED_OUT_TOUR, ...Object.values(TOURS)].flat();
    expect(new Set(visits.map(({ route }) => route))).toEqual(new Set(ROUTE_TITLES.keys()));
  });

  test('the screens before sign-in have no faults', ({ page }) => takeTour(page, SIGNED_OUT_TOUR));

  for (const [area, visits] of Object.entries(TOURS)) {
    test(`the screens for ${area} have no faults`, ({ office }) =>
      takeTour(office.page, visits, office.made));
  }

  for (const role of ['orderer', 'approver'] as const) {
    test(`an ${role}'s own screens have no faults`, async ({ page, office: { made } }) => {
      await signIn(page, made[role]);
      await takeTour(page, ROLE_TOURS[role], made);
    });
  }

  test('the screens of an empty company have no faults', async ({ page }) => {
    await signIn(page, (await emptyCompany()).admin);
    await takeTour(page, FIRST_DAY_TOUR);
  });
});
