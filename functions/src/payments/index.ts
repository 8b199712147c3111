import type { Feature } from '../common/feature';

export const payments: Feature = {};
