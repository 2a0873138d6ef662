import type { Feature } from '../platform/feature';

export const community: Feature = {};
