import type { Feature } from '../platform/feature';

export const chat: Feature = {};
