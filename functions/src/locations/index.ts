import type { Feature } from '../common/feature';

export const locations: Feature = {};
