import { campaignLine, campaignSteps } from '../../../dev/samples/campaignSteps';
import { enterCard, EVERY_METHOD } from '../payments/steps';
import { expect, test } from '../support/fixtures';
import { button, chip, dialog, photograph, screen, signIn } from '../support/steps';
import { figure } from './editorSteps';

test.use({ companyOptions: EVERY_METHOD });

test('a campaign whose card is declined is paid for with another @campaigns', async ({
  page,
  company,
}) => {
  const lines = [campaignLine(company.poster, 6)];
  const { id } = await campaignSteps(company, company.admin).save({ lines });
  await signIn(page, company.admin, `/admin/campaigns/${id}`);
  await button(page, 'Review and submit').click();
  await chip(dialog(page), 'Card').click();
  await enterCard(page, 'decline');
  await button(dialog(page), 'Submit · $60.00').click();
  await expect(screen(page).getByRole('alert')).toHaveText('Payment declined', { timeout: 60_000 });
  await photograph(page, 'declined-campaign');

  await button(page, 'Retry payment').click();
  await enterCard(page, 'success');
  await button(dialog(page), 'Submit · $60.00').click();
  await expect(figure(page, 'Shipped')).toContainText('0 of 1');
  expect(await company.all('orders')).toMatchObject([{ status: 'approved', campaign: { id } }]);
});
