import type { Instant } from '../records';

/** One field of an edit, in the words that the audit log shows. */
export interface FieldChange {
  field: string;
  from: string;
  to: string;
}

export interface Subject {
  /** What sort of record it is: `order`, `item`, `user`. */
  kind: string;
  id: string;
  name: string;
}

/** One stream is the order timeline, the audit log, the live feed and the source of triggers. */
export interface Activity {
  id: string;
  /** `<topic>.<event>`, such as `order.approved`. Triggers match on it. */
  type: `${string}.${string}`;
  /** What happened, as people read it: "Approved". */
  title: string;
  detail: string;
  subject: Subject;
  /** Whoever may read this order may read the record. Without one, only admins may. */
  orderId: string | null;
  /** A second record that the event is about, such as the shipment. */
  refId: string | null;
  changes: FieldChange[];
  /** Null when the system acted. */
  actorId: string | null;
  actorName: string;
  /** The audit log finds a record by its subject or by who acted. */
  searchKeys: string[];
  at: Instant;
}
