import type { Feature } from '../platform/feature';

export const people: Feature = {};
