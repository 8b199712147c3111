import type { Feature } from '../common/feature';

export const fulfilment: Feature = {};
