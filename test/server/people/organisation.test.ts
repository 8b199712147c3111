import { describe, expect, test } from 'vitest';
import { requestTopUpCall } from '../../../domain/budgets/topUpRequest';
import {
  CURRENCY_IS_FIXED,
  saveBrandingCall,
  saveSettingsCall,
} from '../../../domain/organisation/contracts';
import { ADDRESS_TAKEN_ELSEWHERE } from '../../../domain/users/contracts';
import { startOrganisation } from '../../../functions/src/organisation/startOrganisation';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

async function companyWithSettings(options = {}) {
  const company = await inProcessCompany(options);
  const settings = async () => (await company.org.ref.get()).data()!;
  const save = async (fields: object) =>
    company.call(company.admin, saveSettingsCall, { ...(await settings()), ...fields });
  return Object.assign(company, { settings, save });
}

describe.concurrent('an organisation', () => {
  test('keeps its budgets’ figures through a change of currency', async () => {
    const company = await companyWithSettings();
    await company.save({ currency: 'JPY' });
    expect(await company.all('departments')).toMatchObject([
      { budgetAmount: 1_000, autoApproveUnder: 100, version: 2 },
    ]);
    await company.save({ currency: 'KWD' });
    expect(await company.all('departments')).toMatchObject([
      { budgetAmount: 1_000_000, autoApproveUnder: 100_000 },
    ]);
  });

  test('is refused a currency that would round a budget', async () => {
    const company = await companyWithSettings({ department: { budgetAmount: 999_50 } });
    expect((await refusalOf(company.save({ currency: 'JPY' }))).fields).toEqual({
      currency: 'North region’s budget of 999.50 cannot be written in JPY. Change it first',
    });
    expect((await company.settings()).currency).toBe('USD');
  });

  test('keeps its currency while a top-up in it awaits an answer', async () => {
    const company = await companyWithSettings();
    await company.call(company.rep, requestTopUpCall, { amount: 30_00, reason: 'Launch' });
    for (const currency of ['JPY', 'EUR']) {
      expect((await refusalOf(company.save({ currency }))).fields).toEqual({
        currency: 'A top-up was asked for in USD. Answer it first',
      });
    }
  });

  test('keeps its currency once an order exists, and can still change the rest', async () => {
    const company = await companyWithSettings();
    await company.submit(company.rep, [[company.poster, 1]]);
    expect((await refusalOf(company.save({ currency: 'EUR' }))).message).toBe(CURRENCY_IS_FIXED);
    await company.save({ shippingFee: 4_50 });
    expect(await company.settings()).toMatchObject({ currency: 'USD', shippingFee: 4_50 });
  });

  test('refuses a stale form, a logo that is not its own, and anyone but an admin', async () => {
    const company = await companyWithSettings();
    const opened = await company.settings();
    const brand = (by = company.admin, more = {}) =>
      refusalOf(company.call(by, saveBrandingCall, { ...opened, ...more }));
    expect((await brand(company.manager)).code).toBe('noAccess');
    expect(
      (await brand(company.admin, { logoUrl: `rival/${'a'.repeat(32)}` })).fields,
    ).toHaveProperty('logoUrl');
    await company.save({ timeZone: 'Europe/Oslo' });
    expect((await brand()).code).toBe('stale');
  });

  test('is not created if its first admin belongs to another', async () => {
    const { context, admin, id: name } = await inProcessCompany();
    const wanted = {
      name,
      currency: 'USD',
      timeZone: 'UTC',
      adminName: 'Ana',
      adminEmail: admin.email,
    };
    expect((await refusalOf(startOrganisation(context, wanted))).message).toBe(
      ADDRESS_TAKEN_ELSEWHERE,
    );
    expect((await context.db.collection('orgs').where('name', '==', name).get()).size).toBe(0);
  });
});
