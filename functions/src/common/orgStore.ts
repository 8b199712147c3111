import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Activity } from '../../../domain/activity/activity';
import type { ApprovalAction } from '../../../domain/approvals/contracts';
import type { MonthSpend } from '../../../domain/budgets/budget';
import type { CartEntry } from '../../../domain/cart/cartEntry';
import type { Item } from '../../../domain/catalog/item';
import type { Department } from '../../../domain/departments/department';
import type { EmailLog } from '../../../domain/emails/emailLog';
import type { Job } from '../../../domain/jobs/job';
import type { Location } from '../../../domain/locations/location';
import type { Destination, Order } from '../../../domain/orders/order';
import type { Organisation } from '../../../domain/organisation/organisation';
import type { Shipment } from '../../../domain/shipments/shipment';
import type { StockAlert, StockEntry } from '../../../domain/stock/stockLevel';
import type { User } from '../../../domain/users/user';

/** One organisation's typed collections. A use case can reach no other's through it. */
export class OrgStore {
  readonly ref: DocumentReference<Organisation>;
  readonly users: CollectionReference<User>;
  readonly departments: CollectionReference<Department>;
  readonly locations: CollectionReference<Location>;
  readonly items: CollectionReference<Item>;
  readonly stockEntries: CollectionReference<StockEntry>;
  readonly stockAlerts: CollectionReference<StockAlert>;
  readonly orders: CollectionReference<Order>;
  readonly approvalActions: CollectionReference<ApprovalAction>;
  readonly shipments: CollectionReference<Shipment>;
  readonly activity: CollectionReference<Activity>;
  readonly emailLogs: CollectionReference<EmailLog>;
  readonly jobs: CollectionReference<Job>;

  constructor(
    db: Firestore,
    readonly id: string,
  ) {
    this.ref = db.collection('orgs').doc(id) as DocumentReference<Organisation>;
    this.users = this.collection('users');
    this.departments = this.collection('departments');
    this.locations = this.collection('locations');
    this.items = this.collection('items');
    this.stockEntries = this.collection('stockEntries');
    this.stockAlerts = this.collection('stockAlerts');
    this.orders = this.collection('orders');
    this.approvalActions = this.collection('approvalActions');
    this.shipments = this.collection('shipments');
    this.activity = this.collection('activity');
    this.emailLogs = this.collection('emailLogs');
    this.jobs = this.collection('jobs');
  }

  /** For a collection that one feature keeps to itself. */
  collection<T>(path: string): CollectionReference<T> {
    return this.ref.collection(path) as CollectionReference<T>;
  }

  cartOf(userId: string): CollectionReference<CartEntry> {
    return this.collection(`users/${userId}/cart`);
  }

  spendOf(departmentId: string): CollectionReference<MonthSpend> {
    return this.collection(`departments/${departmentId}/spend`);
  }

  destinationsOf(orderId: string): CollectionReference<Destination> {
    return this.collection(`orders/${orderId}/destinations`);
  }
}
