import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { threadTasks } from '../../platform/workers/threads';
import type { Interpreted, Provenance } from './interpret';
import type * as tasks from './listings.tasks';

const inThread = threadTasks<typeof tasks>('listings');

export const interpretInThread = (listings: [ListingContent, Provenance][]): Promise<Interpreted[]> =>
  inThread('interpretAll', listings);
