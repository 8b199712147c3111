import type { Feature } from '../common/feature';

export const deliveries: Feature = {};
