export { default } from '@/features/messages/StarredScreen';
