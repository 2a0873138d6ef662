import type { Feature } from '../platform/feature';

export const reports: Feature = {};
