export { default } from '@/features/goals/GoalScreen';
