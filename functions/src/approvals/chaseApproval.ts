import { holderName, requireAtStep } from '../../../domain/approvals/holder';
import {
  APPROVAL_SETTINGS_ID,
  DEFAULT_APPROVAL_SETTINGS,
  type ApprovalSettings,
  type reassignStepCall,
  type remindApproverCall,
  type saveApprovalSettingsCall,
} from '../../../domain/approvals/overdue';
import { isEligible } from '../../../domain/approvals/route';
import { invalidField, noAccess, Refusal } from '../../../domain/calls/refusal';
import { dayOf } from '../../../domain/time/calendar';
import { canDecide } from '../../../domain/users/user';
import { countOf } from '../../../domain/words';
import { found } from '../common/documents';
import { changesBetween, requireVersion } from '../common/edits';
import type { Handler } from '../common/feature';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';
import { awaitDecision } from './routing';

export const reassignStep: Handler<typeof reassignStepCall> = (
  call,
  { orderId, step, approverId },
) =>
  call.commit(async work => {
    const order = await readOrder(work, orderId);
    requireAtStep(order, step);
    const approver = (await work.tx.get(work.org.users.doc(approverId))).data();
    if (!approver || !canDecide(approver) || approverId === order.holder) {
      throw invalidField('approverId', 'Choose another approver or administrator');
    }
    const approverName = approver.displayName;
    if (!isEligible(approverId, order.userId, order.approvalChain)) {
      throw invalidField(
        'approverId',
        `${approverName} placed this order or decided one of its steps`,
      );
    }

    const detail = `From ${holderName(order)} to ${approverName}`;
    recordOnOrder(work, order, { type: 'order.reassigned', title: 'Reassigned', detail });
    const chain = order.approvalChain.map((each, at) =>
      at === step ? { ...each, approverId, approverName } : each,
    );
    const readerIds = [...new Set([...order.readerIds, approverId])];
    const route = { kind: 'waiting', chain, step, holder: approverId } as const;
    return writeOrder(work, order, awaitDecision(work, { ...order, readerIds }, route));
  });

export const remindApprover: Handler<typeof remindApproverCall> = ({ commit, user }, { orderId }) =>
  commit(async work => {
    const [order, orgDoc] = await Promise.all([
      readOrder(work, orderId),
      work.tx.get(work.org.ref),
    ]);
    if (order.userId !== user.id) throw noAccess();
    if (order.holder === null)
      throw new Refusal('wrongState', `Order ${order.number} is not waiting for approval`);
    const remindedDay = dayOf(work.now, found(orgDoc, 'organisation').timeZone);
    if (order.remindedDay === remindedDay)
      throw new Refusal('overLimit', 'You can send one reminder a day');

    const title = `Reminded ${holderName(order)}`;
    recordOnOrder(work, order, { type: 'order.reminded', title, refId: order.holder });
    return writeOrder(work, order, { ...order, remindedDay });
  });

export const saveApprovalSettings: Handler<typeof saveApprovalSettingsCall> = (call, input) =>
  call.commit(async ({ tx, org, record }) => {
    const ref = org.collection<ApprovalSettings>('adminSettings').doc(APPROVAL_SETTINGS_ID);
    const before = (await tx.get(ref)).data() ?? DEFAULT_APPROVAL_SETTINGS;
    requireVersion(before.version, input.version, 'setting');
    tx.set(ref, { ...input, version: before.version + 1 });

    const describe = ({ overdueAfterDays }: ApprovalSettings) => ({
      'Overdue after': countOf(overdueAfterDays, 'day'),
    });
    record({
      type: 'approvalSettings.changed',
      title: 'Changed',
      subject: { kind: 'organisation', id: org.id, name: 'Approval settings' },
      changes: changesBetween(describe(before), describe(input)),
    });
    return null;
  });
