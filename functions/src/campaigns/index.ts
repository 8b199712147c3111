import type { Feature } from '../common/feature';

export const campaigns: Feature = {};
