import type { Feature } from '../common/feature';

export const personalisation: Feature = {};
