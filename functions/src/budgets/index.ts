import { takeBackTopUpCall, topUpBudgetCall } from '../../../domain/budgets/topUp';
import { serve, type Feature } from '../common/feature';
import { takeBackTopUp, topUpBudget } from './topUp';

export const budgets: Feature = {
  useCases: [serve(topUpBudgetCall, topUpBudget), serve(takeBackTopUpCall, takeBackTopUp)],
};
