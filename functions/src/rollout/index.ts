import type { Feature } from '../common/feature';

export const rollout: Feature = {};
