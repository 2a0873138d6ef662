import type { Feature } from '../platform/feature';

export const imports: Feature = {};
