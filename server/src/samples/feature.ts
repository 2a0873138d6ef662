import type { Feature } from '../platform/feature';
import { seedAccounts } from './accounts';

export const samples: Feature = { samples: seedAccounts };
