export { default } from '@/features/groups/DiscoverScreen';
