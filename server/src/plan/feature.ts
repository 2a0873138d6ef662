import type { Feature } from '../platform/feature';

export const plan: Feature = {};
