import type { Feature } from '../common/feature';

export const templates: Feature = {};
