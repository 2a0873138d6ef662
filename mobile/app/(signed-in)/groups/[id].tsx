export { default } from '@/features/groups/GroupScreen';
