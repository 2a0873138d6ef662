import type { Feature } from '../platform/feature';

export const organisations: Feature = {};
