import type { Feature } from '../common/feature';

export const spreadsheets: Feature = {};
