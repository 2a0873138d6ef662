export { default } from '@/features/goals/EditGoalScreen';
