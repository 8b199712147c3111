import type { Feature } from '../common/feature';

export const users: Feature = {};
