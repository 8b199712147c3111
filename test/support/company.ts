import { randomBytes } from 'node:crypto';
import { advanceOrder } from '../../dev/samples/advanceOrder';
import { SampleOrg } from '../../dev/samples/SampleOrg';
import { budgetUseOf } from '../../domain/budgets/budget';
import type { Item } from '../../domain/catalog/item';
import type { Department } from '../../domain/departments/department';
import type { OrderStatus } from '../../domain/orders/status';
import type { Organisation } from '../../domain/organisation/organisation';
import type { Role, User } from '../../domain/users/user';
import type { ServerServices } from '../../functions/src/common/services';

export interface CompanyOptions {
  settings?: Partial<Organisation>;
  department?: Partial<Department>;
}

/**
 * A new organisation for one test. North region has 1,000.00 a quarter, approves automatically
 * under 100.00, and otherwise asks `manager` and then `brand`. A poster costs 10.00.
 */
export async function createCompany(services: ServerServices, options: CompanyOptions = {}) {
  const id = `t${randomBytes(6).toString('hex')}`;
  const sample = new SampleOrg(services, id);
  const addPerson = (login: string, displayName: string, role: Role, more: Partial<User> = {}) =>
    sample.addUser({
      email: `${login}@${id}.test`,
      displayName,
      role,
      departmentId: 'north',
      locationId: 'harbour',
      ...more,
    });

  const [rep, manager, brand, admin, store, poster] = await Promise.all([
    addPerson('rep', 'Maya Rep', 'orderer'),
    addPerson('manager', 'Daniel Manager', 'approver'),
    addPerson('brand', 'Priya Brand', 'approver'),
    addPerson('admin', 'Helen Admin', 'admin'),
    sample.addLocation({
      id: 'harbour',
      name: 'Harbour Street',
      storeCode: '0042',
      departmentId: 'north',
    }),
    sample.addItem({ name: 'Spring poster', sku: 'PO-100' }),
    sample.create({
      name: 'Fernhill Stores',
      primaryColor: '#14594a',
      accentColor: '#e8833a',
      ...options.settings,
    }),
  ]);
  const department = await sample.addDepartment(
    {
      id: 'north',
      name: 'North region',
      budgetAmount: 1_000_00,
      autoApproveUnder: 100_00,
      ...options.department,
    },
    [manager, brand],
  );

  /** Every document of one of the organisation's collections. */
  const all = async (path: string) =>
    (await sample.org.collection<any>(path).get()).docs.map(doc => doc.data());

  return Object.assign(sample, {
    id,
    rep,
    manager,
    brand,
    admin,
    store,
    poster,
    department,
    addPerson,
    all,
    advance: (orderId: string, goal: OrderStatus) => advanceOrder(sample, admin, orderId, goal),
    item: async ({ id }: Item) => (await sample.org.items.doc(id).get()).data()!,
    budget: async () => budgetUseOf(department.budgetAmount, await all('departments/north/spend')),
  });
}

export type Company = Awaited<ReturnType<typeof createCompany>>;
