import range from 'lodash/range';
import { expect, test } from '../support/fixtures';
import { screen, signIn } from '../support/steps';

// Tall enough to draw three pages at once.
test.use({ viewport: { width: 820, height: 7_500 } });

test('rows that come and go leave no gap or repeat between pages', async ({ page, company }) => {
  const { orderId } = await company.submit(company.rep, [[company.poster, 1]]);
  const newest = await company.order(orderId);
  const add = (age: number) =>
    company.org.orders.doc(`copy${age}`).set({
      ...newest,
      id: `copy${age}`,
      number: `${1001 - age}`,
      createdAt: newest.createdAt - age,
    });
  const expectListed = (ages: number[]) =>
    expect
      .poll(async () => {
        const titles = await screen(page)
          .getByText(/^Order \d+$/)
          .allTextContents();
        return titles.map(title => 1001 - Number(title.slice(6))).sort((a, b) => a - b);
      })
      .toEqual(ages);

  const ages = range(2, 110, 2);
  await Promise.all(ages.map(add));
  await signIn(page, company.rep, '/orders');
  await expectListed([0, ...ages]);

  await Promise.all([add(1), add(61)]);
  await expectListed([0, 1, ...range(2, 61, 2), 61, ...range(62, 110, 2)]);

  await Promise.all([1, 48, 61, 98].map(age => company.org.orders.doc(`copy${age}`).delete()));
  await expectListed([0, ...ages.filter(age => age !== 48 && age !== 98)]);
});
