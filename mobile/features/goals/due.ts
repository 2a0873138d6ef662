import type { Goal } from '@student-career/contract/goals/goals';
import dayjs from 'dayjs';

import type { Tone } from '@/constants/colors';
import type { Reminder } from '@/utils/device/notifications';
import { daysUntil, relativeDay } from '@/utils/wording/dates';

/** iOS keeps 64 scheduled notifications, and deadlines need some of them. */
const MAX_REMINDERS = 60;
const REMINDER_HOUR = 9;
const URGENT_DAYS = 3;

interface DueItem {
  id: string;
  goal: Goal;
  /** The task, or nothing where the goal itself is due. */
  task?: string;
  day: string;
}

/** The active goals and their open tasks that have a date, soonest first. */
export const dueItems = (goals: Goal[]): DueItem[] =>
  goals
    .filter((goal) => goal.status === 'active')
    .flatMap((goal) => [
      ...goal.tasks.flatMap(({ id, description, dueDate, done }) =>
        dueDate && !done ? { id, goal, task: description, day: dueDate } : [],
      ),
      ...(goal.targetDate ? [{ id: goal.id, goal, day: goal.targetDate }] : []),
    ])
    .sort((a, b) => a.day.localeCompare(b.day));

export const goalReminders = (goals: Goal[]): Reminder[] =>
  dueItems(goals)
    .map(({ goal, task, day }) => ({
      title: `Due today: ${task ?? goal.title}`,
      body: task ? goal.title : 'This is your target date.',
      link: `/goals/${goal.id}`,
      at: dayjs(day).hour(REMINDER_HOUR).valueOf(),
    }))
    .filter(({ at }) => at > Date.now())
    .slice(0, MAX_REMINDERS);

export const dueTag = (day: string): { label: string; tone: Tone } => {
  const days = daysUntil(day);
  if (days < 0) return { label: `Was due ${relativeDay(day)}`, tone: 'danger' };
  return { label: `Due ${relativeDay(day)}`, tone: days <= URGENT_DAYS ? 'warn' : 'neutral' };
};
