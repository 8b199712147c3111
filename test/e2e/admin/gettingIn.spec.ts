import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { SAMPLE_PASSWORD } from '../../../dev/samples/SampleOrg';
import { emulatorEnvironment } from '../../../dev/stack/settings';
import { ports } from '../../support/ports';
import { expect, test } from '../support/fixtures';
import {
  button,
  field,
  photograph,
  receivedMail,
  screen,
  signIn,
  submitSignIn,
  tab,
} from '../support/steps';
import { choose, chooseLogo, logoOf, NEW_PASSWORD, setPassword } from './peopleSteps';
import { fillIn, submitDialog } from './recordSteps';

function createOrganisation(flags: Record<string, string>) {
  const given = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
  const env = {
    ...process.env,
    ...emulatorEnvironment(ports),
    npm_config_update_notifier: 'false',
  };
  return promisify(execFile)('npm', ['run', 'org:create', '--', ...given], { env });
}

test.describe('getting in', { tag: '@admin' }, () => {
  test('acceptance 1: an admin sets up a new organisation, and an orderer sees its logo, colours and item', async ({
    page,
  }) => {
    const domain = `${randomBytes(6).toString('hex')}.test`;
    const [admin, orderer] = [{ email: `ana@${domain}` }, { email: `sam@${domain}` }];
    const checklist = page.getByRole('region', { name: 'Set-up checklist' });
    const step = async (doneSoFar: number, title: string) => {
      await tab(page, 'Home').click();
      await expect(checklist).toContainText(`${doneSoFar} of 6 done`);
      await button(checklist, title).click();
    };

    const { stdout } = await createOrganisation({
      name: 'Acme Stores',
      currency: 'USD',
      'time-zone': 'America/Chicago',
      'admin-name': 'Ana Ruiz',
      'admin-email': admin.email,
    });
    expect(stdout).toContain(`An invitation is on its way to ${admin.email}`);
    await page.goto((await receivedMail(admin, /^You are invited to Acme Stores$/)).link);
    await expect(field(page, 'Email')).toHaveValue(admin.email);
    await photograph(page, 'set-password');
    await setPassword(page, 'Ana Ruiz');

    await step(0, 'Add your branding');
    await button(page, 'Edit branding').click();
    await fillIn(page, { 'Primary colour': '#5F2A72', 'Accent colour': 'f5c518' });
    await chooseLogo(page);
    await submitDialog(page);

    await step(1, 'Add a department');
    await button(page, 'Add department').click();
    await fillIn(page, { Name: 'West region', Budget: '1000' });
    await submitDialog(page);

    await step(2, 'Fill the catalog');
    await button(page, 'Add item').click();
    await fillIn(page, {
      Name: 'Window poster',
      SKU: 'WP-1',
      Category: 'Posters',
      'Unit price': '12.50',
      'Opening stock': '40',
    });
    await submitDialog(page);

    await step(3, 'Invite your people');
    await button(page, 'Invite user').click();
    await fillIn(page, { Name: 'Sam Reed', Email: orderer.email });
    await choose(page, 'Department', 'West region');
    await submitDialog(page, 'Send invitation');
    await tab(page, 'Home').click();
    await expect(checklist).toContainText('4 of 6 done');
    await expect(checklist).toContainText('Give yourself a department first');
    await photograph(page, 'checklist');

    await page.goto((await receivedMail(orderer, /^You are invited/)).link);
    await expect(page.getByText('Ana Ruiz is signed in on this device')).toBeVisible();
    await photograph(page, 'set-password-shared');
    await setPassword(page, 'Sam Reed');

    await expect(screen(page).getByText('$1,000.00', { exact: true })).toBeVisible();
    await expect(tab(page, 'Admin')).toHaveCount(0);
    await expect(logoOf(page, 'Acme Stores')).toHaveJSProperty('naturalWidth', 240);
    await tab(page, 'Catalog').click();
    await button(screen(page), 'Window poster').click();
    await expect(button(page, 'Add to cart · $12.50')).toHaveCSS(
      'background-color',
      'rgb(95, 42, 114)',
    );
  });

  test('a forgotten password is reset by a link that works once, then changed', async ({
    page,
    company,
  }) => {
    const { rep } = company;
    await page.goto('/');
    await field(page, 'Email').fill(rep.email);
    await button(page, 'Forgot password').click();
    await expect(button(page, 'Send me a link')).toBeVisible();
    await expect(field(page, 'Email')).toHaveValue(rep.email);
    await button(page, 'Send me a link').click();
    await expect(page.getByText('If this address has an account')).toBeVisible();
    await photograph(page, 'forgot');

    const { link } = await receivedMail(rep, /^Reset your password$/);
    await page.goto(link);
    await field(page, 'New password').fill('short');
    await field(page, 'New password').press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters');
    await setPassword(page, rep.displayName);

    await page.goto(link);
    await expect(page.getByText('This link has expired, was used')).toBeVisible();
    await button(page, 'Continue as Maya Rep').click();
    await expect(page).toHaveURL('/');

    await page.goto('/account');
    await button(page, 'Change password').click();
    await fillIn(page, { 'Current password': 'not the password', 'New password': SAMPLE_PASSWORD });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('This is not your current password');
    await photograph(page, 'change-password');
    await field(page, 'Current password').fill(NEW_PASSWORD);
    await submitDialog(page);

    await tab(page, 'Catalog').click();
    await button(screen(page), 'Spring poster').click();
    await expect(button(page, 'Add to cart')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, 'Add to cart').click();
    await tab(page, 'Maya Rep').click();
    await button(page, 'Sign out').click();
    await photograph(page, 'sign-out');
    await button(page, 'Sign out anyway').click();
    await page.context().setOffline(false);

    await submitSignIn(page, rep.email, NEW_PASSWORD);
    await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
    await signIn(page, rep);
  });
});
