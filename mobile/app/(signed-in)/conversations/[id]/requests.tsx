export { default } from '@/features/groups/JoinRequestsScreen';
