import type { Feature } from '../platform/feature';

export const moderation: Feature = {};
