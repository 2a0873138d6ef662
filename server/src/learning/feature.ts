import type { Feature } from '../platform/feature';

export const learning: Feature = {};
