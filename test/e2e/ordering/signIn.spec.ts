import { SAMPLE_PASSWORD } from '../../../dev/samples/SampleOrg';
import { claimsOf } from '../../../domain/users/user';
import { expect, test } from '../support/fixtures';
import { button, field, screen, signIn, submitSignIn, tab } from '../support/steps';

test.describe('signing in', { tag: '@ordering' }, () => {
  test('says why it failed, retries, then applies the brand until sign-out', async ({
    page,
    company,
  }) => {
    const leaver = await company.addPerson('leaver', 'Lee Leaver', 'orderer', { active: false });
    const stranger = `stranger@${company.id}.test`;
    await company.context.auth.createUser({ email: stranger, password: SAMPLE_PASSWORD });

    await page.goto('/');
    await field(page, 'Email').press('Enter');
    await expect(field(page, 'Password')).toBeFocused();
    await submitSignIn(page, company.rep.email, 'not the password');
    await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
    await submitSignIn(page, leaver.email);
    await expect(page.getByRole('alert')).toHaveText('Account disabled');
    await submitSignIn(page, stranger);
    await expect(page.getByRole('alert')).toContainText('No access');

    await page.route('**/accounts:signInWithPassword*', route => route.abort(), { times: 1 });
    await submitSignIn(page, company.rep.email);
    await expect(page.getByRole('alert')).toContainText('did not answer');
    await button(page, 'Retry').click();
    await expect(tab(page, 'Home').getByText('Home')).toHaveCSS('color', 'rgb(20, 89, 74)');

    await tab(page, 'Maya Rep').click();
    await button(page, 'Sign out').click();
    await expect(button(page, 'Sign in')).toHaveCSS('background-color', 'rgb(22, 24, 29)');
    await page.reload();
    await expect(button(page, 'Sign in')).toBeVisible();
  });

  test('a promotion applies at once, and so does being disabled', async ({ page, company }) => {
    const { rep, context, org } = company;
    await company.addItem({ name: 'Board pack', sku: 'HQ-1', visibleToRoles: ['admin'] });
    await signIn(page, rep, '/catalog');
    await expect(button(screen(page), 'Spring poster')).toBeVisible();
    await expect(tab(page, 'Admin')).toHaveCount(0);

    await org.users.doc(rep.id).update({ role: 'admin' });
    await context.auth.setCustomUserClaims(rep.id, claimsOf({ ...rep, role: 'admin' }));
    await expect(tab(page, 'Admin')).toBeVisible();
    await expect(button(screen(page), 'Board pack')).toBeVisible();

    await org.users.doc(rep.id).update({ active: false });
    await expect(page.getByRole('alert')).toHaveText('Account disabled');
  });
});
