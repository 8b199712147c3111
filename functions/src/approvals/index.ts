import { decideApprovalCall } from '../../../domain/approvals/contracts';
import { ofType, serve, type Feature } from '../common/feature';
import { emailOrdererOn } from '../orders/orderEmails';
import { approvalNeededEmail, emailHolders, rejectedEmail } from './approvalEmails';
import { decideApproval } from './decideApproval';

export const approvals: Feature = {
  useCases: [serve(decideApprovalCall, decideApproval)],
  reactions: [
    { to: ofType('order.awaitingDecision'), run: emailHolders },
    emailOrdererOn('order.rejected', 'rejected'),
  ],
  emails: { approvalNeeded: approvalNeededEmail, rejected: rejectedEmail },
};
