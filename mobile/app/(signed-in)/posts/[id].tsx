export { default } from '@/features/community/PostScreen';
