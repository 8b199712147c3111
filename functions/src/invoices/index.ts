import type { Feature } from '../common/feature';

export const invoices: Feature = {};
