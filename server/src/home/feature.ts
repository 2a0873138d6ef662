import type { Feature } from '../platform/feature';

export const home: Feature = {};
