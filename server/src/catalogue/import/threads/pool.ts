import { threadTasks } from '../../../platform/workers/threads';
import type * as tasks from './import.tasks';

export const inThread = threadTasks<typeof tasks>('import');
