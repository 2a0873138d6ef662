import { accounts } from './accounts/feature';
import { applications } from './applications/feature';
import { auth } from './auth/feature';
import { chat } from './chat/feature';
import { claims } from './claims/feature';
import { community } from './community/feature';
import { ownerConsole } from './console/feature';
import { goals } from './goals/feature';
import { home } from './home/feature';
import { imports } from './import/feature';
import { learning } from './learning/feature';
import { listings } from './listings/feature';
import { media } from './media/feature';
import { moderation } from './moderation/feature';
import { notifications } from './notifications/feature';
import { operations } from './operations/feature';
import { organisations } from './organisations/feature';
import { people } from './people/feature';
import { plan } from './plan/feature';
import type { Feature } from './platform/feature';
import { privacy } from './privacy/feature';
import { reports } from './reports/feature';
import { samples } from './samples/feature';
import { savedSearches } from './saved-searches/feature';
import { saved } from './saved/feature';
import { scholarships } from './scholarships/feature';
import { search } from './search/feature';
import { wallet } from './wallet/feature';

export const FEATURES: readonly Feature[] = [
  operations,
  accounts,
  auth,
  media,
  notifications,
  wallet,
  claims,
  listings,
  applications,
  samples,
  imports,
  search,
  savedSearches,
  saved,
  organisations,
  reports,
  people,
  chat,
  scholarships,
  learning,
  plan,
  home,
  ownerConsole,
  moderation,
  goals,
  community,
  privacy,
];
