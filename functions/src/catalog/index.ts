import type { Feature } from '../common/feature';

export const catalog: Feature = {};
