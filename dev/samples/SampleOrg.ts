import { randomUUID } from 'node:crypto';
import type { Contract, InputOf, ResultOf } from '../../domain/calls/contract';
import { quoteCart } from '../../domain/cart/quote';
import type { Item } from '../../domain/catalog/item';
import { chainMemberOf, type Department } from '../../domain/departments/department';
import type { Location } from '../../domain/locations/location';
import { submitOrderCall } from '../../domain/orders/contracts';
import {
  CROPMARK_BRANDING,
  FORMAT_VERSION,
  type Organisation,
} from '../../domain/organisation/organisation';
import { listingOf } from '../../domain/records';
import { claimsOf, type User } from '../../domain/users/user';
import { readAll } from '../../functions/src/common/documents';
import type { OrgStore } from '../../functions/src/common/orgStore';
import type { ServerServices } from '../../functions/src/common/services';
import { orgContext, type OrgContext } from '../../functions/src/common/work';
import { createServer, type Server } from '../../functions/src/server';

export const SAMPLE_PASSWORD = 'proof-and-print';

export type Wanted = [item: Item, qty: number, more?: object][];

/** Builds an organisation for the seed or a test, and acts in it through the real use cases. */
export class SampleOrg {
  readonly context: OrgContext;
  readonly org: OrgStore;
  readonly server: Server;
  /** Set to act at another time. */
  now: number | null = null;

  constructor(services: ServerServices, id: string) {
    const clock = { ...services.clock, now: () => this.now ?? services.clock.now() };
    this.context = orgContext({ ...services, clock }, id);
    this.org = this.context.org;
    this.server = createServer(this.context);
  }

  private editable(...labels: [string, ...string[]]) {
    const updatedAt = this.context.clock.now();
    return { id: randomUUID(), orgId: this.org.id, version: 1, updatedAt, ...listingOf(...labels) };
  }

  async create(settings: Partial<Organisation>) {
    await this.org.ref.set({
      ...CROPMARK_BRANDING,
      id: this.org.id,
      formatVersion: FORMAT_VERSION,
      currency: 'USD',
      timeZone: 'America/New_York',
      shippingFee: 0,
      freeShippingOver: null,
      taxRate: 0,
      allowedPayments: ['budget'],
      version: 1,
      createdAt: this.context.clock.now(),
      ...settings,
    });
  }

  async addUser(given: Pick<User, 'email' | 'displayName' | 'role'> & Partial<User>) {
    const user: User = {
      ...this.editable(given.displayName, given.email),
      departmentId: null,
      locationId: null,
      active: true,
      ...given,
    };
    const { auth } = this.context;
    const { id: uid, email, active } = user;
    await auth.createUser({ uid, email, password: SAMPLE_PASSWORD, disabled: !active });
    await auth.setCustomUserClaims(uid, claimsOf(user));
    await this.org.users.doc(uid).set(user);
    return user;
  }

  async addDepartment(given: Pick<Department, 'name'> & Partial<Department>, chain: User[] = []) {
    const department: Department = {
      ...this.editable(given.name),
      budgetAmount: null,
      budgetPeriod: 'quarter',
      approvalChain: chain.map(user => user.id),
      approvers: chain.map(chainMemberOf),
      autoApproveUnder: 0,
      active: true,
      ...given,
    };
    await this.org.departments.doc(department.id).set(department);
    return department;
  }

  async addLocation(given: Pick<Location, 'name' | 'storeCode'> & Partial<Location>) {
    const location: Location = {
      ...this.editable(given.name, given.storeCode),
      addressLines: ['18 Harbour Street', 'Portland, ME 04101'],
      attributes: {},
      departmentId: null,
      active: true,
      ...given,
    };
    await this.org.locations.doc(location.id).set(location);
    return location;
  }

  async addItem(given: Pick<Item, 'name' | 'sku'> & Partial<Item>) {
    const item: Item = {
      ...this.editable(given.name, given.sku),
      description: '',
      category: 'Posters',
      imageUrls: [],
      unitPrice: 100_000,
      priceBreaks: [],
      stocked: true,
      stockOnHand: 1_000,
      reserved: 0,
      shortfall: 0,
      reorderPoint: 0,
      binLocation: '',
      minQty: 1,
      maxQtyPerOrder: 1_000,
      qtyStep: 1,
      visibleToRoles: ['orderer', 'approver', 'admin'],
      templateId: null,
      active: true,
      ...given,
    };
    await this.org.items.doc(item.id).set(item);
    return item;
  }

  /** Calls the server in this process, as `user` with the claims that they were given. */
  call<C extends Contract>(
    user: User | null,
    contract: C,
    input: InputOf<C>,
    requestId: string = randomUUID(),
  ) {
    const caller = user ? { uid: user.id, token: claimsOf(user) } : undefined;
    const request = { call: contract.name, requestId, input };
    return this.server.answer(contract.endpoint, request, caller) as Promise<ResultOf<C>>;
  }

  /** What the app would send for this cart, at today's prices. */
  async cartInput(user: User, wanted: Wanted, more = {}): Promise<InputOf<typeof submitOrderCall>> {
    const lines = wanted.map(([item, qty, extra]) => ({
      id: randomUUID(),
      itemId: item.id,
      itemName: item.name,
      qty,
      personalisation: {},
      dataRunId: null,
      ...extra,
    }));
    const refs = wanted.map(([item]) => this.org.items.doc(item.id));
    const [orgDoc, items] = await Promise.all([this.org.ref.get(), readAll(this.context.db, refs)]);
    const byId = new Map(items.map(item => [item.id, item]));
    return {
      lines,
      locationId: user.locationId!,
      paymentMethod: 'budget',
      neededBy: null,
      note: '',
      expectedTotal: quoteCart(lines, byId, user.role, orgDoc.data()!).total,
      ...more,
    };
  }

  async submit(user: User, wanted: Wanted, more = {}) {
    return this.call(user, submitOrderCall, await this.cartInput(user, wanted, more));
  }

  async order(orderId: string) {
    return (await this.org.orders.doc(orderId).get()).data()!;
  }
}
