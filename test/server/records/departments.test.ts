import { expect, test } from 'vitest';
import { takeBackTopUpCall, topUpBudgetCall } from '../../../domain/budgets/topUp';
import { DEPARTMENT_DEFAULTS, saveDepartmentCall } from '../../../domain/departments/contracts';
import { editTargetOf } from '../../../domain/records';
import { inProcessCompany, refusalOf } from '../../support/inProcess';

async function setUp() {
  const company = await inProcessCompany();
  const { admin, department } = company;
  const blank = { ...DEPARTMENT_DEFAULTS, name: 'South', budgetAmount: null, target: null };
  const north = { ...department, target: editTargetOf(department) };
  return {
    company,
    add: (more = {}, user = admin) => company.call(user, saveDepartmentCall, { ...blank, ...more }),
    editNorth: (more: object) => company.call(admin, saveDepartmentCall, { ...north, ...more }),
  };
}

test.concurrent(
  'an edit keeps the chain in order, is audited, and outdates other forms',
  async () => {
    const { company, editNorth } = await setUp();
    const approvalChain = [company.brand.id, company.admin.id];
    await editNorth({ budgetAmount: null, approvalChain });

    expect(await company.all('departments')).toMatchObject([
      { approvalChain, approvers: [{ name: 'Priya Brand' }, { name: 'Helen Admin' }], version: 2 },
    ]);
    expect((await company.all('activity'))[0].changes).toEqual([
      { field: 'Budget', from: '$1,000.00', to: 'No limit' },
      {
        field: 'Approval chain',
        from: 'Daniel Manager, then Priya Brand',
        to: 'Priya Brand, then Helen Admin',
      },
    ]);
    expect((await refusalOf(editNorth({ name: 'Northern' }))).code).toBe('stale');
  },
);

test.concurrent('a department that breaks a rule is refused by field', async () => {
  const { company, add, editNorth } = await setUp();
  const { rep, manager } = company;
  const fieldOf = async (call: Promise<unknown>) => Object.keys((await refusalOf(call)).fields);

  expect(await fieldOf(add({ name: ' NORTH  region' }))).toEqual(['name']);
  for (const approvalChain of [[rep.id], ['stranger'], [manager.id, manager.id]]) {
    expect(await fieldOf(add({ approvalChain }))).toEqual(['approvalChain']);
  }
  expect(await fieldOf(editNorth({ active: false }))).toEqual(['active']);
  expect((await refusalOf(add({}, manager))).code).toBe('noAccess');
  expect(await company.all('activity')).toEqual([]);
});

test.concurrent('a disabled approver can stay in a chain, but cannot join one', async () => {
  const { company, add, editNorth } = await setUp();
  await company.org.users.doc(company.manager.id).update({ active: false });
  await editNorth({ name: 'Northern' });
  expect((await company.all('departments'))[0].approvers[0].available).toBe(false);
  expect((await refusalOf(add({ approvalChain: [company.manager.id] }))).message).toBe(
    'Daniel Manager is not an active approver or administrator',
  );
});

test.concurrent('a top-up counts once, in its own period, until it is taken back', async () => {
  const { company, add } = await setUp();
  const { admin, rep, poster } = company;
  const topUp = { departmentId: 'north', amount: 30_00, reason: 'Trade show' };
  const overBy = async () => (await refusalOf(company.submit(rep, [[poster, 105]]))).message;

  // It is April in UTC, and still the first quarter in New York.
  company.now = Date.parse('2031-04-01T02:00Z');
  const { id } = await company.call(admin, topUpBudgetCall, topUp, 'once');
  await company.call(admin, topUpBudgetCall, topUp, 'once');
  expect(await company.all('topUps')).toMatchObject([{ ...topUp, month: '2031-03' }]);
  expect(await overBy()).toBe('Over budget by 20');

  company.now = Date.parse('2031-04-01T05:00Z');
  expect(await overBy()).toBe('Over budget by 50');

  const takeBack = () => company.call(admin, takeBackTopUpCall, { topUpId: id });
  await takeBack();
  expect((await refusalOf(takeBack())).code).toBe('wrongState');
  expect(await company.all('departments/north/spend')).toMatchObject([
    { month: '2031-03', topUps: 0 },
  ]);

  const unlimited = { ...topUp, departmentId: (await add()).id };
  expect((await refusalOf(company.call(admin, topUpBudgetCall, unlimited))).message).toBe(
    'South has no budget limit to top up',
  );
});
