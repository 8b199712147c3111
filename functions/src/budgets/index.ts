import { takeBackTopUpCall, topUpBudgetCall } from '../../../domain/budgets/topUp';
import { answerTopUpCall, requestTopUpCall } from '../../../domain/budgets/topUpRequest';
import { ofType, serve, type Feature } from '../common/feature';
import { takeBackTopUp, topUpBudget } from './topUp';
import {
  answerTopUp,
  emailAboutTopUp,
  requestTopUp,
  TOP_UP_ANSWERED,
  TOP_UP_ASKED,
  topUpEmail,
} from './topUpRequests';

export const budgets: Feature = {
  useCases: [
    serve(topUpBudgetCall, topUpBudget),
    serve(takeBackTopUpCall, takeBackTopUp),
    serve(requestTopUpCall, requestTopUp),
    serve(answerTopUpCall, answerTopUp),
  ],
  reactions: [{ to: ofType(TOP_UP_ASKED, TOP_UP_ANSWERED), run: emailAboutTopUp }],
  emails: { topUp: topUpEmail },
};
