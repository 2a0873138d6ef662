import type { Feature } from '../platform/feature';

export const savedSearches: Feature = {};
