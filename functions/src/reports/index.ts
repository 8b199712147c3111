import type { Feature } from '../common/feature';

export const reports: Feature = {};
