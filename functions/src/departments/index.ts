import type { Feature } from '../common/feature';

export const departments: Feature = {};
