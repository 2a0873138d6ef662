import type { Feature } from '../platform/feature';

export const ownerConsole: Feature = {};
