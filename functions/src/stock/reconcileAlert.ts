import type { Activity } from '../../../domain/activity/activity';
import { isLowStock } from '../../../domain/catalog/item';
import { rowsOf } from '../common/documents';
import { transact, type OrgContext } from '../common/work';
import { queueEmail } from '../emails/queueEmail';
import { activeAdmins } from '../users/admins';

/** Opens or resolves the item's alert to match its stock as it is now. */
export function reconcileAlert(context: OrgContext, { subject }: Activity): Promise<void> {
  return transact(context, null, async work => {
    const { tx, org, now } = work;
    const openRef = org.stockAlerts.doc(subject.id);
    const [itemDoc, openDoc] = await Promise.all([
      tx.get(org.items.doc(subject.id)),
      tx.get(openRef),
    ]);
    const [item, open] = [itemDoc.data(), openDoc.data()];
    const low = item !== undefined && item.active && isLowStock(item);

    if (open && !low) {
      const resolvedRef = org.stockAlerts.doc();
      tx.delete(openRef);
      tx.create(resolvedRef, { ...open, id: resolvedRef.id, resolved: true });
    } else if (low && !open) {
      const admins = rowsOf(await tx.get(activeAdmins(org)));
      tx.create(openRef, {
        id: item.id,
        itemId: item.id,
        itemName: item.name,
        level: item.stockOnHand,
        createdAt: now,
        resolved: false,
      });
      // Opening the alert happens once, so any fresh id will do as the occasion.
      const occasion = org.stockAlerts.doc().id;
      for (const admin of admins) {
        queueEmail(work, { type: 'lowStock', refId: item.id, about: item.name, occasion }, admin);
      }
    }
  });
}
