import type { DocumentReference } from 'firebase-admin/firestore';
import type { StoredFile } from '../../../domain/files/storedFile';
import { mayReadOrder } from '../approvals/delegations';
import type { Call } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import type { Work } from '../common/work';
import { keepFile, type FileRecord } from './fileStore';

function usageRef(org: OrgStore, fileId: string, orderId: string): DocumentReference<object> {
  return org.collection<object>(`files/${fileId}/usedBy`).doc(orderId);
}

/** Keeps a personal file for good, and opens it to whoever may read the order. */
export function attachToOrder(work: Work, file: FileRecord, orderId: string): void {
  keepFile(work, file);
  work.tx.set(usageRef(work.org, file.id, orderId), {});
}

export async function mayReadFile(
  call: Call,
  file: StoredFile,
  orderId: string | null,
): Promise<boolean> {
  const { org, user } = call;
  if (file.access === 'admins') return user.role === 'admin';
  if (file.access !== 'owner' || file.ownerId === user.id) return true;
  if (orderId === null) return false;
  const [usage, orderDoc] = await Promise.all([
    usageRef(org, file.id, orderId).get(),
    org.orders.doc(orderId).get(),
  ]);
  const order = orderDoc.data();
  return usage.exists && order !== undefined && mayReadOrder(call, order);
}
