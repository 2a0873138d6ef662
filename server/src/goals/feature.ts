import type { Feature } from '../platform/feature';

export const goals: Feature = {};
