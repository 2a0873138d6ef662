import { applications } from './applying/applications/feature';
import { learning } from './applying/learning/feature';
import { plan } from './applying/plan/feature';
import { wallet } from './applying/wallet/feature';
import { imports } from './catalogue/import/feature';
import { listings } from './catalogue/listings/feature';
import { chat } from './chat/feature';
import { community } from './community/feature';
import { applicants } from './console/applicants/feature';
import { claims } from './console/claims/feature';
import { moderation } from './console/moderation/feature';
import { publishing } from './console/publishing/feature';
import { reports } from './console/reports/feature';
import { forYou } from './discovery/for-you/feature';
import { home } from './discovery/home/feature';
import { saved } from './discovery/saved/feature';
import { savedSearches } from './discovery/saved-searches/feature';
import { scholarships } from './discovery/scholarships/feature';
import { search } from './discovery/search/feature';
import { universities } from './discovery/universities/feature';
import { goals } from './goals/feature';
import { monitoring } from './operations/monitoring/feature';
import { samples } from './operations/samples/feature';
import { accounts } from './people/accounts/feature';
import { auth } from './people/auth/feature';
import { privacy } from './people/privacy/feature';
import { relations } from './people/relations/feature';
import type { Feature } from './platform/feature';
import { media } from './platform/media/feature';
import { notifications } from './platform/notifications/feature';
import { profile } from './profile/feature';
import { tracker } from './tracker/feature';

export const FEATURES: readonly Feature[] = [
  monitoring,
  accounts,
  profile,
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
  universities,
  reports,
  relations,
  chat,
  scholarships,
  learning,
  plan,
  forYou,
  home,
  publishing,
  applicants,
  moderation,
  tracker,
  goals,
  community,
  privacy,
];
