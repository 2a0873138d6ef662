export { default } from '@/features/console/import/FeedScreen';
