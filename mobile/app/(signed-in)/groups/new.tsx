export { default } from '@/features/groups/StartGroupScreen';
