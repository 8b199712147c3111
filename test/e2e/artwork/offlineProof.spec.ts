import { addCard } from '../../support/personalised';
import { expect, readyForOffline, test } from '../offline/tablet';
import { button, dialog, field, signIn, tab } from '../support/steps';
import { proof } from './orderingSteps';

test(
  'an item that was never opened is proofed offline, after a restart',
  { tag: ['@artwork', '@offline'] },
  async ({ page, company, signal }) => {
    const card = await addCard(company);
    await signIn(page, company.rep);
    await readyForOffline(page, 'keptAt');
    await signal.lose();

    await page.goto(`/catalog/${card.id}`);
    await field(page, 'Job title').fill('Field guide');
    await expect(proof(page)).toHaveAccessibleName(/Maya Rep · Field guide/);
    await expect(button(page, 'Share proof')).toBeDisabled();
    await button(page, 'Add to cart').click();
    await tab(page, 'Cart').click();
    await expect(dialog(page)).toContainText('Maya Rep · Field guide');
  },
);
