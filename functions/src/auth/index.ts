import type { Feature } from '../common/feature';

export const auth: Feature = {};
