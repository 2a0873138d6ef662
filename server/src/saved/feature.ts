import type { Feature } from '../platform/feature';

export const saved: Feature = {};
