export { default } from '@/features/plan/PlanScreen';
