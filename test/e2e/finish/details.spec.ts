import { templatesOf } from '../../../functions/src/templates/templateStore';
import { addPicture } from '../../support/addPicture';
import { addCard } from '../../support/personalised';
import { expect, test } from '../support/fixtures';
import { button, dialog, screen, signIn, tab } from '../support/steps';
import { inspect } from './inspect';
import { addFailedJob } from './wordyCompany';

test(
  'an admin opens a bar, dismisses a job and is warned about the logo',
  { tag: '@finish' },
  async ({ page, company }) => {
    await company.org.ref.update({ logoUrl: await addPicture(company, 'logo', '#14594a') });
    const card = await addCard(company);
    await templatesOf(company.org).doc(card.templateId!).update({ followsBrand: false });
    await addFailedJob(company, 'Print file for order 1001');
    company.now = Date.parse('2024-03-02T17:00Z');
    await company.submit(company.rep, [[company.poster, 7]]);
    await signIn(page, company.admin, '/reports?from=2024-03-01&to=2024-03-30');

    const callout = page.getByRole('status', { name: 'Bar' });
    await button(page, 'Choose a bar').press('Enter');
    await expect(callout).toContainText('Mar 30');
    await button(page, 'Choose a bar').click({ position: { x: 10, y: 100 } });
    await button(page, 'Later').click();
    await expect(callout).toContainText('Mar 2, 2024$70.00');
    expect(await inspect(page, 'Chosen bar')).toEqual([]);
    await button(page, 'Choose a bar').press('Enter');
    await button(page, 'See orders').click();
    await expect(page).toHaveURL(/reports\/orders\?from=2024-03-30&to=2024-03-30/);

    await tab(page, 'Admin').click();
    await button(screen(page), 'Background jobs').click();
    await button(page, 'Dismiss').click();
    await button(dialog(page), 'Dismiss').click();
    await expect(page.getByText('Everything has finished')).toBeVisible();

    await button(page, 'Back').click();
    await button(screen(page), 'Branding and settings').click();
    await button(page, 'Edit branding').click();
    await button(page, 'Remove logo').click();
    await expect(dialog(page)).toContainText('templates that print it: Business card.');
  },
);
