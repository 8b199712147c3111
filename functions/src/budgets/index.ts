import type { Feature } from '../common/feature';

export const budgets: Feature = {};
