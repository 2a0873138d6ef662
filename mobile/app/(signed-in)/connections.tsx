export { default } from '@/features/people/ConnectionsScreen';
