import type { Feature } from '../common/feature';

export const organisation: Feature = {};
