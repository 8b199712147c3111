import { PHONE } from '../../support/browser';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, field, screen, signIn, tab } from '../support/steps';

test.describe('in a browser', { tag: '@finish' }, () => {
  test('Back, reload and rotation lose nothing that was typed', async ({ page, company }) => {
    await signIn(page, company.admin);
    await tab(page, 'Helen Admin').click();
    await button(page, 'Change password').click();
    await field(page, 'New password').fill('half a thought');
    await page.goBack();
    await expect(dialog(page)).toBeHidden();
    await page.goForward();
    await expect(field(page, 'New password')).toHaveValue('half a thought');
    await page.keyboard.press('Escape');
    await button(page, 'Discard').click();

    await tab(page, 'Admin').click();
    await button(screen(page), 'Locations').click();
    await tab(page, 'Orders').click();
    await expect(page).toHaveURL('/orders');
    await page.goBack();
    await button(page, 'Add location').click();
    await field(page, 'Name').fill('Mill Road');
    await page.setViewportSize(PHONE);
    await page.evaluate(() => history.back());
    await button(page, 'Keep editing').click();
    await expect(page).toHaveURL('/admin/locations');

    const asked = page.waitForEvent('dialog').then(question => question.dismiss());
    await Promise.all([asked, page.evaluate(() => location.reload())]);
    await expect(field(page, 'Name')).toHaveValue('Mill Road');

    await page.goForward();
    await expect(dialog(page)).toBeHidden();
    await page.evaluate(() => history.go(-2));
    await button(page, 'Discard').click();
    await expect(page).toHaveURL('/admin');
    await expect(tab(page, 'Home')).toHaveAttribute('aria-current', 'page');
  });

  test('the keyboard reaches only what is in view', async ({ page, company }) => {
    await signIn(page, company.rep);
    await expect(button(screen(page), 'Catalog')).toBeVisible();
    await tab(page, 'Orders').press('Enter');
    await expect(screen(page)).toContainText('No orders yet');
    await tab(page, 'Maya Rep').press('Tab');
    await expect(button(page, 'Filters')).toBeFocused();
    await expect(button(page, 'Filters')).toHaveCSS('outline-style', 'solid');

    await chip(page, 'Cancelled').press('Space');
    await page.setViewportSize(PHONE);
    await expect(chip(page, 'Cancelled')).toBeChecked();
    await expect(chip(page, 'Cancelled')).toBeInViewport({ ratio: 1 });
  });

  test('a screen that is refused or does not load has a way out', async ({ page, company }) => {
    await page.route('**/CartSheet*', request => request.abort());
    await signIn(page, company.rep, '/admin/templates/any');
    await expect(screen(page)).toContainText('No access');
    await button(page, 'Back').click();

    await tab(page, 'Cart').click();
    await expect(page.getByRole('alert')).toContainText('Something went wrong');
    await expect(button(page, 'Back')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(dialog(page)).toContainText('Your cart is empty');
  });
});
