import { describe, expect, test } from 'vitest';
import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { HELD_BY_ADMINS } from '../../../domain/approvals/route';
import { editTargetOf } from '../../../domain/records';
import { ADDRESS_TAKEN_ELSEWHERE, LAST_ADMIN, saveUserCall } from '../../../domain/users/contracts';
import { transact } from '../../../functions/src/common/work';
import { writeUser } from '../../../functions/src/users/writeUser';
import { definiteAnswer, refusalOf } from '../../support/inProcess';
import { peopleCompany } from './support';

const approval = (orderId: string, step: number) =>
  ({ orderId, step, decision: 'approve', comment: '' }) as const;

describe.concurrent('saving a user', () => {
  test('sets the claims, disables the account and records what changed', async () => {
    const company = await peopleCompany();
    const sam = await company.invite();
    await company.edit(sam, { role: 'approver', departmentId: null, active: false });

    expect(await company.account(sam)).toMatchObject({
      email: sam.email,
      disabled: true,
      customClaims: { orgId: company.id, role: 'approver', departmentId: null, active: false },
    });
    expect(
      (await company.all('activity')).find(({ type }) => type === 'user.changed'),
    ).toMatchObject({
      actorName: 'Helen Admin',
      changes: [
        { field: 'Role', from: 'Orderer', to: 'Approver' },
        { field: 'Department', from: 'North region', to: '' },
        { field: 'Active', from: 'Yes', to: 'No' },
      ],
    });
  });

  test('is finished by its trigger if the function dies after the transaction', async () => {
    const company = await peopleCompany();
    const { rep } = company;
    const write = (edit: object) =>
      transact(company.context, company.admin, work =>
        writeUser(work, saveUserCall.input.parse({ ...rep, ...edit })),
      );
    await write({ target: editTargetOf(rep), active: false });
    const added = await write({ target: null, email: `new@${company.id}.test`, role: 'admin' });
    expect((await company.account(rep)).disabled).toBe(false);

    await company.settle({ times: 2 });
    expect(await company.account(rep)).toMatchObject({
      disabled: true,
      customClaims: { active: false },
    });
    expect((await company.account(added)).customClaims).toMatchObject({ role: 'admin' });
    expect(company.sent.map(mail => mail.to.address)).toEqual([added.email]);
  });

  test('replaces an account that someone made for the address beforehand', async () => {
    const company = await peopleCompany();
    const email = `sam@${company.id}.test`;
    const earlier = await company.context.auth.createUser({ email, password: 'chosen-earlier' });
    const sam = await company.invite({ email });

    expect((await company.account(sam)).passwordHash).toBeUndefined();
    await expect(company.account({ id: earlier.uid })).rejects.toThrow(/no user record/);
  });

  test('refuses an address that is taken, here or in another organisation', async () => {
    const [company, other] = await Promise.all([peopleCompany(), peopleCompany()]);
    const problem = async (email: string) =>
      (await refusalOf(company.invite({ email }))).fields.email;
    expect(await problem(company.rep.email.toUpperCase())).toBe(
      'Another user already has this address',
    );
    expect(await problem(other.rep.email)).toBe(ADDRESS_TAKEN_ELSEWHERE);

    const email = `wanted@${company.id}.test`;
    const answers = await Promise.all(
      [company, other].map(each => definiteAnswer(() => each.invite({ email }))),
    );
    expect(answers.filter(answer => answer instanceof Error)).toMatchObject([
      { fields: { email: ADDRESS_TAKEN_ELSEWHERE } },
    ]);
  });

  test('refuses a stale form, an archived department and the admin’s own new address', async () => {
    const company = await peopleCompany();
    const { rep, admin } = company;
    await company.edit(rep, { displayName: 'Maya Lind' });
    const stale = company.call(admin, saveUserCall, { ...rep, target: editTargetOf(rep) });
    expect((await refusalOf(stale)).code).toBe('stale');

    const { id: departmentId } = await company.addDepartment({ name: 'Old', active: false });
    expect((await refusalOf(company.edit(rep, { departmentId }))).fields).toEqual({
      departmentId: 'That department is archived',
    });
    const own = await refusalOf(company.edit(admin, { email: `slip@${company.id}.test` }));
    expect(own.fields.email).toMatch(/^Ask another administrator/);
  });

  test('leaves one admin when the last two step down together', async () => {
    const company = await peopleCompany();
    const second = await company.addPerson('second', 'Omar Admin', 'admin');
    const answers = await Promise.all(
      [company.admin, second].map(each =>
        definiteAnswer(() => company.edit(each, { role: 'orderer' }, each)),
      ),
    );
    expect(answers.filter(Boolean)).toMatchObject([{ fields: { role: LAST_ADMIN } }]);
    expect((await company.all('users')).filter(user => user.role === 'admin')).toHaveLength(1);
  });
});

describe.concurrent('an order that waits for someone who can no longer decide', () => {
  test('passes to the admins, and the department’s copy of its chain follows', async () => {
    const company = await peopleCompany();
    const { orderId } = await company.submit(company.rep, [[company.poster, 30]]);
    await company.settle();
    await company.edit(company.manager, { displayName: 'Dan Manager', role: 'orderer' });
    await company.settle({ times: 2 });

    expect(await company.order(orderId)).toMatchObject({ holder: HELD_BY_ADMINS, approvalStep: 0 });
    expect(company.sent.map(mail => mail.to.address)).toEqual([
      company.manager.email,
      company.admin.email,
    ]);
    expect((await company.all('departments'))[0].approvers).toMatchObject([
      { name: 'Dan Manager', available: false },
      { name: 'Priya Brand', available: true },
    ]);
  });

  async function approvedOnceThenLeft(budgetAmount: number) {
    const company = await peopleCompany();
    const second = await company.addPerson('second', 'Omar Admin', 'admin');
    const { orderId } = await company.submit(company.admin, [[company.poster, 30]]);
    await company.call(company.manager, decideApprovalCall, approval(orderId, 0));
    await company.edit(company.brand, { active: false });
    await company.settle();
    expect(await company.order(orderId)).toMatchObject({ holder: HELD_BY_ADMINS, approvalStep: 1 });

    await company.org.departments.doc('north').update({ budgetAmount });
    await company.edit(second, { active: false });
    await company.settle({ times: 2 });
    return { order: await company.order(orderId), budget: await company.budget() };
  }

  test('is approved if someone has approved and no admin is eligible', async () => {
    expect(await approvedOnceThenLeft(1_000_00)).toMatchObject({
      order: { status: 'approved' },
      budget: { spent: 300_00, awaiting: 0 },
    });
  });

  test('is not approved past the budget', async () => {
    expect(await approvedOnceThenLeft(100_00)).toMatchObject({
      order: { status: 'pendingApproval', holder: HELD_BY_ADMINS },
      budget: { spent: 0 },
    });
  });

  test('waits for the next admin if nobody has approved it', async () => {
    const company = await peopleCompany();
    const { orderId } = await company.submit(company.admin, [[company.poster, 30]]);
    await company.edit(company.brand, { active: false });
    await company.edit(company.manager, { active: false });
    await company.settle();
    expect(await company.order(orderId)).toMatchObject({
      status: 'pendingApproval',
      holder: HELD_BY_ADMINS,
    });

    const next = await company.invite({ role: 'admin' });
    expect((await company.call(next, decideApprovalCall, approval(orderId, 0))).status).toBe(
      'approved',
    );
  });
});
