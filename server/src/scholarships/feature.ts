import type { Feature } from '../platform/feature';

export const scholarships: Feature = {};
