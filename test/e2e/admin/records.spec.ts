import { saveDepartmentCall } from '../../../domain/departments/contracts';
import { editTargetOf } from '../../../domain/records';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, field, photograph, screen, signIn } from '../support/steps';
import { expectFilled, fillIn, group, submitDialog, tickBox } from './recordSteps';

test('every field of a department is saved and read back @admin', async ({ page, company }) => {
  const typed = { Name: 'South coast', Budget: '2500.50', 'Auto-approve under': '75.00' };
  const openSouth = () => button(screen(page), 'South coast').click();
  await signIn(page, company.admin, '/admin');
  await button(screen(page), 'Departments').click();
  await button(page, 'Add department').click();
  await fillIn(page, { ...typed, Name: 'north REGION' });
  await chip(page, 'Year').click();
  for (const name of ['Daniel Manager', 'Priya Brand']) {
    await button(page, 'Add approver').click();
    await dialog(page).getByRole('searchbox').fill(name.slice(0, 3));
    await expect(button(dialog(page), 'Helen Admin')).toBeHidden();
    await button(dialog(page), name).click();
  }
  await button(page, 'Ask Priya Brand earlier').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Another department/)).toBeVisible();
  await fillIn(page, typed);
  await submitDialog(page);
  await photograph(page, 'departments');

  await openSouth();
  await expectFilled(page, typed);
  await expect(chip(page, 'Year')).toBeChecked();
  await expect(group(page, 'Step 1')).toContainText('Priya Brand');
  await expect(group(page, 'Step 2')).toContainText('Daniel Manager');

  const period = page.getByRole('region', { name: 'This period' });
  await button(page, 'Top up').click();
  await fillIn(page, { Amount: '300', Reason: 'Trade show' });
  await submitDialog(page, 'Add top-up');
  await expect(period).toContainText('$2,800.50 left');
  await expect(period).toContainText('Trade show');
  await photograph(page, 'department-editor');
  await button(page, 'Take back $300.00').click();
  await submitDialog(page, 'Take back');
  await expect(period).toContainText('$2,500.50 left');

  await tickBox(page, 'No limit').click();
  await tickBox(page, 'Active').click();
  await photograph(page, 'department-chain');
  await submitDialog(page);
  await screen(page).getByRole('searchbox').fill('coa');
  await expect(screen(page).getByText('No matches')).toBeVisible();
  await chip(page, 'Archived').click();
  await openSouth();
  await expect(tickBox(page, 'No limit')).toBeChecked();
  await expect(tickBox(page, 'Active')).not.toBeChecked();

  const south = (await company.all('departments')).find(each => !each.active);
  const colleagues = { ...south, target: editTargetOf(south), autoApproveUnder: 1 };
  await company.call(company.admin, saveDepartmentCall, colleagues);
  await field(page, 'Name').fill('Southern');
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else changed this department')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Southern');
});

test('every field of a location is saved and read back @admin', async ({ page, company }) => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      company.addLocation({ name: `Outlet ${index + 10}`, storeCode: `X${index + 10}` }),
    ),
  );
  await signIn(page, company.admin, '/admin/locations');
  await button(screen(page), '0042').hover();
  await photograph(page, 'locations');
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(button(screen(page), 'X39')).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(page, 'Store attributes').click();
  const types = { Windows: 'Number', Format: 'Choice', Café: 'Yes or no', Language: 'Text' };
  for (const [name, type] of Object.entries(types)) {
    await button(page, 'Add attribute').click();
    await field(page, 'Name').fill(name);
    await chip(page, type).click();
    if (type === 'Choice') await field(page, 'Choices').fill('Mall\nHigh street\n');
    await submitDialog(page);
  }
  await photograph(page, 'attributes');
  await button(dialog(page), 'Format').click();
  await expectFilled(page, { Name: 'Format', Choices: 'Mall\nHigh street' });
  await submitDialog(page, 'Cancel');
  await submitDialog(page, 'Close');

  const typed = {
    Name: 'Mill Lane',
    'Store code': '007',
    Address: '4 Mill Lane\nUnit 2\nBath, ME 04530',
    Windows: '0',
    Language: 'French',
  };
  await button(page, 'Add location').click();
  await fillIn(page, { ...typed, 'Store code': '0042' });
  await button(page, 'Department:').click();
  await button(dialog(page), 'North region').click();
  await chip(page, 'High street').click();
  await chip(page, 'No').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Another location/)).toBeVisible();
  await fillIn(page, typed);
  await submitDialog(page);

  await screen(page).getByRole('searchbox').fill('007');
  await button(screen(page), '007').click();
  await expectFilled(page, typed);
  await expect(button(page, 'Department: North region')).toBeVisible();
  await expect(chip(page, 'High street')).toBeChecked();
  await expect(chip(page, 'No')).toBeChecked();
  await photograph(page, 'location-editor');
  await field(page, 'Windows').clear();
  await tickBox(page, 'Active').click();
  await submitDialog(page);
  await expect(screen(page).getByText('No matches')).toBeVisible();
  await chip(page, 'Archived').click();
  await button(screen(page), '007').click();
  await expectFilled(page, { ...typed, Windows: '' });
  await expect(tickBox(page, 'Active')).not.toBeChecked();
});
