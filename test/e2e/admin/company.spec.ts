import { inboxOf } from '../../support/overHttp';
import { expect, test } from '../support/fixtures';
import {
  button,
  chip,
  dialog,
  field,
  photograph,
  receivedMail,
  screen,
  signIn,
  tab,
} from '../support/steps';
import { choose, chooseLogo, logoOf, searchBox } from './peopleSteps';
import { expectFilled, fillIn, submitDialog, tickBox } from './recordSteps';

test.describe('head office', { tag: '@admin' }, () => {
  test('every field of branding and settings is saved and read back', async ({
    page,
    device,
    company,
  }) => {
    const branding = {
      'Organisation name': 'Fernhill & Co',
      'Primary colour': '#1b2f5e',
      'Accent colour': '#123abc',
    };
    const shipping = { 'Shipping fee': '4.500', 'Free shipping from': '250.000' };
    const [rep] = await Promise.all([
      device(company.rep, `/catalog/${company.poster.id}`),
      signIn(page, company.admin, '/admin/settings'),
    ]);

    await button(page, 'Edit branding').click();
    await fillIn(page, { ...branding, 'Primary colour': 'dark blue' });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').first()).toHaveText('Enter a hex colour, such as #14594a');
    await chip(page, 'Navy').click();
    await expect(dialog(page).getByText('Add to cart').locator('..')).toHaveCSS(
      'background-color',
      'rgb(27, 47, 94)',
    );
    await chooseLogo(page);
    await photograph(page, 'branding');
    await submitDialog(page);
    await expect(button(rep, 'Add to cart')).toHaveCSS('background-color', 'rgb(27, 47, 94)');
    await expect(logoOf(rep, 'Fernhill & Co')).toBeAttached();

    await button(page, 'Edit branding').click();
    await expectFilled(page, branding);
    await button(page, 'Remove logo').click();
    await submitDialog(page);
    await expect(logoOf(rep, 'Fernhill & Co')).toHaveCount(0);

    await button(page, 'Edit settings').click();
    await fillIn(page, { 'Shipping fee': '4.50', 'Free shipping from': '250' });
    await choose(page, 'Currency', 'Kuwaiti Dinar (KWD)', 'kwd');
    await choose(page, 'Time zone', 'Los Angeles, America', 'los an');
    await expectFilled(page, shipping);
    await tickBox(page, 'Budget charge').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Allowed payments: Allow at least one')).toBeInViewport();
    await tickBox(page, 'Budget charge').click();
    await tickBox(page, 'Cost centre').click();
    await photograph(page, 'settings-editor');
    await submitDialog(page);
    await expect(screen(page)).toContainText('Kuwaiti Dinar');
    await photograph(page, 'settings');

    await company.submit(company.rep, [[company.poster, 1]]);
    await button(page, 'Edit settings').click();
    await expectFilled(page, { ...shipping, Currency: 'Kuwaiti Dinar (KWD)' });
    await expect(field(page, 'Currency')).not.toBeEditable();
    await expect(tickBox(page, 'Cost centre')).toBeChecked();
    await expect(tickBox(page, 'Card')).not.toBeChecked();
    await expect(button(page, 'Time zone: Los Angeles, America')).toBeVisible();

    await company.org.ref.update({ version: 99 });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Someone else changed this organisation');
  });

  test('every field of a user is saved, read back and audited', async ({
    page,
    device,
    company,
  }) => {
    const sam = { Name: 'Sam Reed', Email: `sam@${company.id}.test` };
    const row = (name: string) => button(screen(page), name);
    const [rep] = await Promise.all([
      device(company.rep),
      signIn(page, company.admin, '/admin/users'),
    ]);

    await button(page, 'Invite user').click();
    await fillIn(page, { ...sam, Email: company.rep.email });
    await chip(page, 'Approver').click();
    await choose(page, 'Department', 'North region');
    await choose(page, 'Location', '0042 · Harbour Street', '0042');
    await button(page, 'Send invitation').click();
    await expect(page.getByRole('alert').first()).toHaveText(
      'Another user already has this address',
    );
    await fillIn(page, sam);
    await submitDialog(page, 'Send invitation');

    await row('Sam Reed').click();
    await expectFilled(page, sam);
    await expect(chip(page, 'Approver')).toBeChecked();
    await expect(button(page, 'Department: North region')).toBeVisible();
    await expect(button(page, 'Location: 0042 · Harbour Street')).toBeVisible();
    await expect(tickBox(page, 'Active')).toBeChecked();
    await photograph(page, 'user-editor');
    await button(page, 'Invite again').click();
    await expect.poll(() => inboxOf({ email: sam.Email })).toHaveLength(2);
    await button(page, 'Cancel').click();

    await row('Maya Rep').click();
    await chip(page, 'Approver').click();
    await submitDialog(page);
    await expect(tab(rep, 'Approvals')).toBeVisible();
    await row('Maya Rep').click();
    await tickBox(page, 'Active').click();
    await submitDialog(page);
    await expect(rep.getByRole('alert')).toHaveText('Account disabled');
    await photograph(page, 'users');

    const listed = screen(page).getByRole('button', { name: /@/ });
    for (const [group, count, name] of [
      ['Disabled', 1, 'Maya Rep'],
      ['Approvers', 4, 'Priya Brand'],
      ['Not joined', 1, 'Sam Reed'],
      ['All', 5, 'Helen Admin'],
    ] as const) {
      await chip(page, group).click();
      await expect(listed).toHaveCount(count);
      await expect(row(name)).toBeVisible();
      await searchBox(page).fill('nobody');
      await button(page, 'Show everything').click();
    }

    await button(page, 'Back').click();
    await row('Audit log').click();
    await expect(row('Sam Reed · Created')).toBeVisible();
    await photograph(page, 'audit');
    await searchBox(page).fill('maya');
    await expect(row('Sam Reed')).toHaveCount(0);
    await expect(row('Maya Rep · Changed')).toContainText([
      'Active: Yes → No',
      'Role: Orderer → Approver',
    ]);
    await chip(page, 'Orders').click();
    await button(page, 'Show everything').click();
    await chip(page, 'Users').click();
    await row('Sam Reed · Created').click();
    await expect(dialog(page)).toContainText('By Helen Admin');
    await expect(page.getByRole('row', { name: 'Department None North region' })).toBeVisible();
    await photograph(page, 'audit-entry');
  });

  test('a failed email is resent, and stopped jobs are retried', async ({ page, company }) => {
    const { rep, org } = company;
    const received = () => inboxOf(rep);
    const finished = () =>
      expect
        .poll(async () => (await company.all('jobs')).map(job => job.status).join())
        .toMatch(/^(done,?)+$/);
    await company.submit(rep, [[company.poster, 1]]);
    await signIn(page, company.admin, '/admin/emails');
    await receivedMail(rep, /confirmed/);
    await finished();
    const [{ id }] = await company.all('emailLogs');
    const reason = 'The mail server could not be reached';
    await org.emailLogs
      .doc(id)
      .update({ status: 'failed', sentAt: null, failures: [{ at: Date.now(), reason }] });
    await org.jobs.doc(id).update({ status: 'failed', error: reason });

    const email = button(screen(page), 'Order confirmed · Order 1001');
    const search = searchBox(page);
    await expect(email).toContainText('Failed');
    await photograph(page, 'emails');
    for (const status of ['All', 'Failed']) {
      await chip(page, status).click();
      await search.fill('nobody');
      await button(page, 'Show everything').click();
    }
    await email.click();
    await expect(dialog(page)).toContainText(reason);
    await photograph(page, 'email');
    await submitDialog(page, 'Resend');
    await expect(page.getByText('No failed emails')).toBeVisible();
    await expect.poll(received).toHaveLength(2);

    await finished();
    await org.emailLogs.doc(id).update({ status: 'queued' });
    await org.jobs.doc(id).update({ status: 'running', leaseUntil: 0 });
    await tab(page, 'Home').click();
    await button(screen(page), 'See jobs').click();
    await expect(screen(page)).toContainText('Stalled');
    await photograph(page, 'jobs');
    await button(page, 'Retry').click();
    await expect(page.getByText('Everything has finished')).toBeVisible();
    expect(await received()).toHaveLength(3);

    const [log, job] = await Promise.all([org.emailLogs.doc(id).get(), org.jobs.doc(id).get()]);
    for (const name of ['Ana', 'Sam']) {
      const failed = { id: name, status: 'failed' } as const;
      await org.emailLogs.doc(name).set({ ...log.data()!, ...failed });
      await org.jobs.doc(name).set({ ...job.data()!, ...failed, title: `Email to ${name}` });
    }
    await expect(screen(page)).toContainText('Email to Ana');
    await searchBox(page).fill('sam');
    await expect(screen(page).getByText(/^Email to/)).toHaveText(['Email to Sam']);
    await button(page, 'Retry all').click();
    await photograph(page, 'jobs-retry-all');
    await button(dialog(page), 'Retry').click();
    await expect(dialog(page)).toContainText('2 of 2');
    await expect.poll(received).toHaveLength(5);
  });
});
