import { budgetOfOrderCall, decideApprovalCall } from '../../../domain/approvals/contracts';
import {
  delegateCall,
  endDelegationCall,
  findDecidersCall,
} from '../../../domain/approvals/delegation';
import {
  reassignStepCall,
  remindApproverCall,
  saveApprovalSettingsCall,
} from '../../../domain/approvals/overdue';
import { ofType, serve, type Feature } from '../common/feature';
import { emailOrdererOn } from '../orders/orderEmails';
import { approvalNeededEmail, emailHolders, loweredEmail, rejectedEmail } from './approvalEmails';
import { budgetOfOrder } from './budgetOfOrder';
import { reassignStep, remindApprover, saveApprovalSettings } from './chaseApproval';
import { decideApproval } from './decideApproval';
import { delegate, endDelegation, findDeciders } from './delegations';

export const approvals: Feature = {
  useCases: [
    serve(decideApprovalCall, decideApproval),
    serve(budgetOfOrderCall, budgetOfOrder),
    serve(findDecidersCall, findDeciders),
    serve(delegateCall, delegate),
    serve(endDelegationCall, endDelegation),
    serve(reassignStepCall, reassignStep),
    serve(remindApproverCall, remindApprover),
    serve(saveApprovalSettingsCall, saveApprovalSettings),
  ],
  reactions: [
    { to: ofType('order.awaitingDecision', 'order.reminded'), run: emailHolders },
    emailOrdererOn('order.rejected', 'rejected'),
    emailOrdererOn('order.lowered', 'orderLowered'),
  ],
  emails: {
    approvalNeeded: approvalNeededEmail,
    rejected: rejectedEmail,
    orderLowered: loweredEmail,
  },
};
