import { listGoals, updateTask } from '@student-career/contract/goals/goals';
import type { Goal } from '@student-career/contract/goals/goals';
import { getPreferences } from '@student-career/contract/people/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { goalReminders } from '@/features/goals/due';
import { answer, pageWith, refuse, unreachable } from '@/testing/cannedServer';
import { press } from '@/testing/gestures';
import { aUser, renderApp } from '@/testing/renderApp';

const inDays = (days: number) => dayjs().add(days, 'day').format('YYYY-MM-DD');

const aGoal = (dueInDays: number[]): Goal => ({
  id: 'thesis',
  userId: aUser().id,
  title: 'Finish the thesis',
  category: 'academic',
  description: '',
  targetDate: null,
  status: 'active',
  tasks: dueInDays.map((days) => ({
    id: `task-${days}`,
    goalId: 'thesis',
    description: `Chapter ${days}`,
    dueDate: inDays(days),
    done: false,
    doneAt: null,
  })),
});

test('reminders are the soonest 60 that are still to come, of active goals', () => {
  const goal = aGoal(Array.from({ length: 80 }, (_, index) => 78 - index).filter((days) => days !== 0));
  const titles = goalReminders([goal]).map(({ title }) => title);
  expect([titles.length, titles[0], titles[59]]).toEqual([
    60,
    'Due today: Chapter 1',
    'Due today: Chapter 60',
  ]);
  expect(goalReminders([{ ...goal, status: 'archived' }])).toEqual([]);
});

test('a task is ticked at once with no server, and its reminder goes', async () => {
  answer(listGoals, pageWith(aGoal([2, 3])));
  answer(updateTask, unreachable);
  await renderApp('/goals/thesis');
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2));

  jest.mocked(scheduleNotificationAsync).mockClear();
  await press('Chapter 2', 'checkbox');
  expect(screen.getByText('1 of 2 tasks done')).toBeOnTheScreen();
  await screen.findByText(/1 change saved on this device/);
  await waitFor(() =>
    expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
      [{ content: { title: 'Due today: Chapter 3' } }],
    ]),
  );
});

test('an edit that the server cannot take yet is shown as waiting', async () => {
  answer(listGoals, pageWith(aGoal([2])));
  answer(updateTask, refuse('RATE_LIMITED', 'Too many requests.'));
  await renderApp('/goals/thesis');
  await press('Chapter 2', 'checkbox');
  await screen.findByText(/1 change saved on this device, to sync when the server answers/);
});

test('a link to edit a goal that is gone starts no new one', async () => {
  answer(listGoals, pageWith());
  await renderApp('/goals/edit?id=thesis');
  await screen.findByText('This goal is gone');
});

test('refused notifications turn reminders off, with no error', async () => {
  for (const check of [getPermissionsAsync, requestPermissionsAsync]) {
    jest.mocked(check).mockResolvedValue({ granted: false } as never);
  }
  jest.mocked(scheduleNotificationAsync).mockClear();
  answer(listGoals, pageWith(aGoal([2])));
  answer(getPreferences, {
    emailEnabled: true,
    emailApplicationUpdates: true,
    emailUnreadMessages: true,
    communityNotifications: true,
    readReceipts: true,
    groupInvites: 'anyone',
    openToUniversities: false,
  });
  await renderApp('/settings');
  const alerts = await screen.findByLabelText('Alerts on this device');
  await act(async () => void fireEvent(alerts, 'valueChange', true));

  await screen.findByText('Notifications are turned off in your system settings.');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});
