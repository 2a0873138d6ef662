import type { Goal, Task } from '@student-career/contract/goals/goals';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../platform/database/tables';
import type { EditTimes } from './last-write';

interface Synced {
  id: string;
  seq: GeneratedAlways<number>;
  userId: string;
  editTimes: ColumnType<EditTimes, never, string>;
}

declare module '../platform/database/tables' {
  interface Tables {
    goals: Synced &
      Pick<Goal, 'title' | 'category' | 'targetDate'> & {
        description: Generated<string>;
        status: Generated<Goal['status']>;
      };
    tasks: Synced &
      Pick<Task, 'goalId' | 'description' | 'dueDate'> & {
        done: Generated<boolean>;
        doneAt: Timestamp | null;
      };
    deletedGoalItems: { userId: string; id: string };
  }
}
